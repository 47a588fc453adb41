import {
  advanceTime,
  createTrialPhone,
  getScreen,
  pressButton,
} from '../appDriver';
import {
  openCamera,
  tapPicture,
  selectMode,
  startAnalysis,
} from '../cameraDriver';
test('smoke', async () => {
  const phone = await createTrialPhone();
  await openCamera(phone);
  await tapPicture(100, 100);
  await pressButton('Save · 1 mark');
  expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
  await selectMode('IR');
  await pressButton('Save');
  expect(getScreen().getByText('Nothing flagged')).toBeOnTheScreen();
  await selectMode('AI');
  await startAnalysis();
  await advanceTime(600);
  expect(getScreen().getByText('Smoke detector 82%')).toBeOnTheScreen();
});
