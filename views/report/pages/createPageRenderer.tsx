import {createRef, Fragment, type ReactElement} from 'react';
import type {View} from 'react-native';
import type {Services} from '../../../services/Services';
import {BlockMeasurer} from './BlockMeasurer';
import {PhotoLoadContext} from './photoLoadContext';
import type {ReportBlock} from './reportContent';
import {ReportPage, type Page} from './ReportPage';

/** Lets a second layout pass, and the drawing of a loaded photo, reach the screen. */
const SETTLE_DELAY_MS = 100;
const RENDER_TIMEOUT_MS = 20_000;

/** Measures and captures views that `show` mounts, one at a time. Rejects once `signal` is aborted. */
export const createPageRenderer = (
  {appLifecycle, clock, viewCapture}: Services,
  show: (element: ReactElement) => void,
  signal: AbortSignal,
) => {
  let mountCount = 0;
  let rejectPendingMount: ((error: Error) => void) | undefined;
  signal.addEventListener('abort', () =>
    rejectPendingMount?.(new Error('signal was aborted during a mount.')),
  );

  /** Resolves when the element has reported `eventCount` distinct events. */
  const mountElement = (
    eventCount: number,
    createElement: (reportEvent: (name: string) => void) => ReactElement,
  ) =>
    new Promise<void>((resolve, reject) => {
      if (signal.aborted) {
        throw new Error('signal is aborted.');
      }
      const eventNames = new Set<string>();
      const cancelTimeout = clock.startTimer(RENDER_TIMEOUT_MS, () =>
        reject(
          new Error(
            `${eventNames.size} of ${eventCount} events arrived within ${RENDER_TIMEOUT_MS} ms.`,
          ),
        ),
      );
      rejectPendingMount = error => {
        cancelTimeout();
        reject(error);
      };
      const element = createElement(name => {
        if (eventNames.add(name).size === eventCount) {
          cancelTimeout();
          clock.startTimer(SETTLE_DELAY_MS, resolve);
        }
      });
      // A reused view would not report a layout that equals its last one.
      show(<Fragment key={mountCount++}>{element}</Fragment>);
    });

  return {
    measureBlocks: async (blocks: ReportBlock[]) => {
      const heights: number[] = [];
      await mountElement(blocks.length, reportEvent => (
        <BlockMeasurer
          blocks={blocks}
          onMeasure={(index, height) => {
            heights[index] = height;
            reportEvent(String(index));
          }}
        />
      ));
      return blocks.map((block, index) => ({
        ...block,
        height: heights[index] ?? 0,
        isKeptWithNext: block.isKeptWithNext || block.type === 'title',
      }));
    },

    /** Resolves to a base64 JPEG. */
    capturePage: async (page: Page) => {
      const view = createRef<View>();
      const photoCount = page.placedBlocks.filter(
        ({block}) => block.hasPhoto,
      ).length;
      await mountElement(photoCount + 1, reportEvent => (
        <PhotoLoadContext value={reportEvent}>
          <ReportPage
            ref={view}
            page={page}
            onLayout={() => reportEvent('layout')}
          />
        </PhotoLoadContext>
      ));
      // In the background, iOS can return a blank image and report success.
      if (view.current === null || !appLifecycle.isInForeground()) {
        throw new Error(`Page ${page.pageNumber} is not on screen.`);
      }
      return viewCapture.captureJpeg(view.current);
    },
  };
};

export type PageRenderer = ReturnType<typeof createPageRenderer>;
