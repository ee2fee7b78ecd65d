export {cameraSettings, Viewfinder} from '../services/device/camera';
export type {CameraState, Shutter} from '../services/device/photo.types';
export {discardPrepared, prepareShot} from '../services/photos/prepare';
