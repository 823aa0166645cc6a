// What the bundler gives for this name unless a setting says otherwise.
export { default } from '@kayoeru/push-relay/device';
