import { createPicture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { drawStroke } from '../../../core/markup/drawStroke';
import type { Stroke } from '../../../core/model/markup';

export interface StrokePictures {
  /** Every stroke, including the one under the finger. */
  picture: DerivedValue<SkPicture>;
  activeStroke: SharedValue<Stroke | null>;
  /** A worklet that hands `activeStroke` to `onAddStroke`. */
  commitActiveStroke(): void;
}

/** A finished stroke on its way to the JavaScript thread. */
interface PendingStroke {
  sequenceNumber: number;
  stroke: Stroke;
}

/** With it, an edit costs one call for each stroke instead of one for each point. */
const pictureCache = new WeakMap<Stroke, SkPicture>();

function recordStrokes(strokes: Stroke[]): SkPicture {
  return createPicture((canvas) => {
    for (const stroke of strokes) {
      const picture =
        pictureCache.get(stroke) ??
        createPicture((strokeCanvas) => drawStroke(Skia, strokeCanvas, stroke));
      pictureCache.set(stroke, picture);
      canvas.drawPicture(picture);
    }
  });
}

/**
 * The UI thread keeps drawing a finished stroke until the picture of `strokes` contains it, and
 * swaps the two in one step. No frame shows the stroke twice or not at all.
 */
export function useStrokePictures(
  strokes: Stroke[],
  onAddStroke: (stroke: Stroke) => void,
): StrokePictures {
  const committedPicture = useSharedValue<SkPicture | null>(null);
  const pendingStrokes = useSharedValue<PendingStroke[]>([]);
  const activeStroke = useSharedValue<Stroke | null>(null);
  const sentCount = useSharedValue(0);
  const [receivedCount, setReceivedCount] = useState(0);

  useEffect(() => {
    const nextPicture = recordStrokes(strokes);
    scheduleOnUI(() => {
      'worklet';
      committedPicture.set(nextPicture);
      pendingStrokes.set(
        pendingStrokes.get().filter(({ sequenceNumber }) => sequenceNumber > receivedCount),
      );
    });
  }, [strokes, receivedCount, committedPicture, pendingStrokes]);

  const receiveStroke = ({ sequenceNumber, stroke }: PendingStroke): void => {
    setReceivedCount(sequenceNumber);
    onAddStroke(stroke);
  };

  const commitActiveStroke = (): void => {
    'worklet';
    const stroke = activeStroke.get();
    if (!stroke) return;
    sentCount.set(sentCount.get() + 1);
    const pendingStroke = { sequenceNumber: sentCount.get(), stroke };
    pendingStrokes.set([...pendingStrokes.get(), pendingStroke]);
    activeStroke.set(null);
    scheduleOnRN(receiveStroke, pendingStroke);
  };

  const picture = useDerivedValue(() =>
    createPicture((canvas) => {
      const basePicture = committedPicture.get();
      const topStroke = activeStroke.get();
      if (basePicture) canvas.drawPicture(basePicture);
      for (const { stroke } of pendingStrokes.get()) drawStroke(Skia, canvas, stroke);
      if (topStroke) drawStroke(Skia, canvas, topStroke);
    }),
  );

  return { picture, activeStroke, commitActiveStroke };
}
