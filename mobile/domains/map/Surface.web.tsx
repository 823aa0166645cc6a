export { DrawnMap as Surface } from './drawn/DrawnMap';
