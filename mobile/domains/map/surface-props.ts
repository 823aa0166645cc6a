import type { Ref } from 'react';
import type { Camera, Frame } from './geometry/camera';
import type { Scene } from './scene';

export interface SurfaceHandle {
  /** Glides to a view, which may depend on the present one. */
  move(to: (camera: Camera) => Camera): void;
}

/** What Google's map and our own drawing both take. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  scene: Scene;
  frame: Frame;
  firstCamera: Camera;
  /** A tap on a school, or on none. */
  onChoose: (schoolId: string | undefined) => void;
}
