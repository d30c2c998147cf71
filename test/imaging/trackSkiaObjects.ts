import type { SkiaApi } from '../../src/core/model/skiaApi';

/** A canvas belongs to its surface, and has no `dispose` on a device. */
function isDisposable(value: unknown): value is { __typename__: string } {
  return (
    typeof value === 'object' &&
    value !== null &&
    '__typename__' in value &&
    value.__typename__ !== 'Canvas'
  );
}

/** Wraps `skia`. `liveObjects` holds the objects that it has created, until their disposal. */
export function trackSkiaObjects(skia: SkiaApi): {
  trackedSkia: SkiaApi;
  liveObjects: Set<object>;
} {
  const liveObjects = new Set<object>();
  const trackResults = <Target extends object>(target: Target): Target =>
    new Proxy(target, {
      get(_, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') {
          const isFactory = target === skia && typeof member === 'object' && member !== null;
          return isFactory ? trackResults(member) : member;
        }
        return (...parameters: unknown[]) => {
          if (key === 'dispose') liveObjects.delete(target);
          const result: unknown = member.apply(target, parameters);
          if (!isDisposable(result)) return result;
          liveObjects.add(result);
          return trackResults(result);
        };
      },
    });
  return { trackedSkia: trackResults(skia), liveObjects };
}
