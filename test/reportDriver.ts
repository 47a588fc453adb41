// Jest has no layout engine, so these functions report the layouts that the report waits for.
import {act, screen} from '@testing-library/react-native';
import {advanceTime, getScreen, loadImages, pressButton} from './appDriver';

const DEFAULT_BLOCK_HEIGHT = 70;
const MAX_MOUNT_COUNT = 100;
const includeHidden = {includeHiddenElements: true};

const getText = node =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

export const reportLayouts = (blockHeight = DEFAULT_BLOCK_HEIGHT) =>
  act(() =>
    screen
      .queryAllByTestId(/^(measured-block|report-page)$/, includeHidden)
      .forEach(view =>
        view.props.onLayout({nativeEvent: {layout: {height: blockHeight}}}),
      ),
  );

/** Lets a running generation end. Resolves to the text of each page that was mounted. */
export const renderPages = async (blockHeight = DEFAULT_BLOCK_HEIGHT) => {
  const pageTexts = new Set();
  for (
    let mountCount = 0;
    mountCount < MAX_MOUNT_COUNT &&
    getScreen().queryByText('Creating your report');
    mountCount++
  ) {
    screen
      .queryAllByTestId('report-page', includeHidden)
      .forEach(page => pageTexts.add(getText(page)));
    reportLayouts(blockHeight);
    await loadImages();
  }
  await advanceTime();
  return [...pageTexts];
};

export const createReport = async (blockHeight = DEFAULT_BLOCK_HEIGHT) => {
  await pressButton('Create PDF');
  return renderPages(blockHeight);
};
