export { devicePushSender } from './devicePushSender';
export type { PushSender } from './pushSender';
