import type { SkiaApi } from '../../model/skiaApi';

interface SkiaObject {
  dispose(): void;
}

/**
 * Owns the Skia objects of one operation, whose memory the garbage collector frees late or never.
 * A function that takes a scope returns objects that the scope owns. Call `dispose` in `finally`.
 */
export class SkiaScope {
  private readonly objects = new Set<SkiaObject>();

  constructor(readonly skia: SkiaApi) {}

  own<Owned extends SkiaObject>(object: Owned): Owned {
    this.objects.add(object);
    return object;
  }

  /** Passes the ownership of `object` to the caller. */
  release<Owned extends SkiaObject>(object: Owned): Owned {
    this.objects.delete(object);
    return object;
  }

  dispose(): void {
    for (const object of this.objects) object.dispose();
    this.objects.clear();
  }
}
