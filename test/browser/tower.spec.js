import { expectAccessible } from './accessibility';
import { fastForwardUntil, getButton, speakLine, startMode } from './actions';
import { expect, openApp, test } from './fixtures';

const startShift = async (page, choices) => {
  await openApp(page, { access: true });
  await startMode(page, 'Tower simulator', choices);
};

/** Says each call that Learn suggests until `goal` is visible. */
const followPromptsUntil = async (page, goal) => {
  const nextCall = page.getByTestId('next-call');
  while (!(await goal.isVisible())) {
    await fastForwardUntil(page, nextCall.or(goal).first());
    for (const text of await nextCall.allTextContents()) {
      await speakLine(page, text);
    }
  }
};

test('an arrivals shift, from clearance to hand-off', async ({ page }) => {
  await startShift(page, ['Learn']);

  await followPromptsUntil(page, page.getByLabel('Score: 10 points'));
  await expectAccessible(page);
  await getButton(page, 'What you can say').click();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'End').click();

  await expect(page.getByLabel('Handled: 1')).toBeVisible();
});

test('a lesson shows its goal and is passed', async ({ page }) => {
  await startShift(page, ['Learn', 'Lessons', /^First departure/]);
  await expect(page.getByText(/^Goal: Clear the Piper/)).toBeVisible();

  await followPromptsUntil(
    page,
    page.getByText('Lesson passed', { exact: true }),
  );

  await expectAccessible(page);
});

test('six aircraft, two log entries and the next call fit a small screen', async ({
  page,
}) => {
  await startShift(page, ['Learn', 'Full tower', /^Rush/]);
  const sixthStrip = getButton(page, /^N\d/).nth(5);

  await fastForwardUntil(page, sixthStrip);

  for (const locator of [
    page.getByLabel(/^Radar\./),
    sixthStrip,
    page.getByTestId('next-call'),
    getButton(page, 'Hold to talk'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
  const twoLineEntryHeight = 36;
  const logBox = await page.getByRole('log').boundingBox();
  expect(logBox.height).toBeGreaterThanOrEqual(2 * twoLineEntryHeight);
});

test('the debrief replays a late clearance, and the retry prevents it', async ({
  page,
}) => {
  await startShift(page, ['Practice', 'Lessons']);
  await fastForwardUntil(page, getButton(page, 'Debrief'));
  await getButton(page, 'Debrief').click();
  const slider = page.getByRole('slider');

  await slider.click({ position: { x: 1, y: 22 } });
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '5');
  await expect(page.getByLabel(/^Radar\. N472CP, 2 miles east/)).toBeVisible();
  await getButton(page, /Late clearance/)
    .first()
    .click();
  await expectAccessible(page);

  await getButton(page, 'Radio log').click();
  await expect(page.getByRole('log')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Try again from here').click();
  await expectAccessible(page);
  await getButton(page, 'Resume').click();
  await speakLine(page, 'Cessna 472CP runway 27 left cleared to land');

  await expect(getButton(page, /^N472CP.*Cleared to land/)).toBeVisible();
});
