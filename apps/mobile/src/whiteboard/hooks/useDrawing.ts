import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import {
  createDrawing,
  getVisibleStrokes,
  reduceDrawing,
  type Drawing,
  type DrawingAction,
} from '../drawing';
import { loadDrawing, saveDrawing } from '../drawingStorage';

/** The huddle's drawing on this device, saved after every change. `strokes` is null while it loads. */
export function useDrawing(huddleId: string) {
  const { storage } = useServices();
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const strokes = useMemo(() => drawing && getVisibleStrokes(drawing), [drawing]);

  useEffect(() => {
    void loadDrawing(storage, huddleId)
      .catch(() => [])
      .then(saved => setDrawing(createDrawing(saved)));
  }, [storage, huddleId]);

  useEffect(() => {
    if (!strokes || !isEdited) return;
    saveDrawing(storage, huddleId, strokes).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true)
    );
  }, [storage, huddleId, strokes, isEdited]);

  return {
    strokes,
    hasSaveFailed,
    canUndo: drawing !== null && drawing.appliedCount > 0,
    canRedo: drawing !== null && drawing.appliedCount < drawing.edits.length,
    dispatch: (action: DrawingAction) => {
      setIsEdited(true);
      setDrawing(current => current && reduceDrawing(current, action));
    },
  };
}
