import { useEffect } from 'react';

import { useAppSelector } from '@/redux/hooks';
import { selectChunks } from '@/redux/selectors';

import { indexChunk } from './searchIndex';

const CHUNKS_PER_FRAME = 64;

/** Builds the search index a little in each frame, so that neither a screen nor a keystroke waits for all of it. */
export function useBackgroundIndexing(): void {
  const chunks = useAppSelector(selectChunks);
  useEffect(() => {
    let frameId = 0;
    function scheduleBatch(offset: number): void {
      if (offset >= chunks.length) return;
      frameId = requestAnimationFrame(() => {
        for (const chunk of chunks.slice(offset, offset + CHUNKS_PER_FRAME)) indexChunk(chunk);
        scheduleBatch(offset + CHUNKS_PER_FRAME);
      });
    }
    scheduleBatch(0);
    return () => cancelAnimationFrame(frameId);
  }, [chunks]);
}
