module.exports = require('../test/notification-centre').centreModule;
