import dayjs from 'dayjs';
import { SUBJECT_NAMES } from '../src/config/subjects';
import { getForm, loadQuestionItems } from '../src/modules/content/contentPack';
import type { ExamForm, ExamSection } from '../src/types/content';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function submitSections(
  app: AppDriver,
  form: ExamForm,
  getCorrectCount: (section: ExamSection) => number,
) {
  for (const section of form.sections) {
    await app.pressButton(`Start ${SUBJECT_NAMES[section.subject]}`);
    await app.answerCorrectly(section.questionIds, getCorrectCount(section));
    await app.submitSection();
    if (section.breakAfterSec > 0) {
      await app.pressButton('Skip break');
    }
  }
}

test('a timed Math test that is reopened after its limit shows a scaled score', async ({
  app,
  page,
}) => {
  await app.startAsGuest();
  await app.startSubjectTest('Math');
  await app.answerCorrectly(getForm('classic-1').sections[1].questionIds, 8);
  await app.openQuestion(9);

  await page.goto('about:blank');
  await page.clock.setSystemTime(dayjs().add(61, 'minute').toDate());
  await page.goto('/');

  await expect(app.getText('Your answers were submitted automatically.')).toBeVisible();
  await expect(app.getHeading('Math 12')).toBeVisible();
});

test('a full exam scaled 30, 27, 31 and 28 has a composite of 29', async ({ app, page }) => {
  test.slow();
  const form = getForm('classic-1');
  const scaledScores = { english: 30, math: 27, reading: 31, science: 28 };
  await app.startAsGuest();
  await app.pressButton('Full Exam');
  await app.pressButton('Start exam');

  await submitSections(app, form, ({ subject }) =>
    form.scaleTables[subject].indexOf(scaledScores[subject]),
  );

  await expect(page.getByLabel(/^(English 30|Math 27|Reading 31|Science 28),/)).toHaveCount(4);
  await expect(app.getHeading('Composite 29')).toBeVisible();
});

test('a whole Enhanced exam answered correctly scores 36', async ({ app }) => {
  test.slow();
  await app.startAsGuest();
  await app.pressButton('Full Exam');
  await app.selectOption(/^Enhanced/);
  await app.pressButton('Start exam');

  await submitSections(app, getForm('enhanced-1'), section => section.questionIds.length);

  await expect(app.getHeading('Enhanced composite 36')).toBeVisible();
  await app.pressButton('Review answers');
  await expect(app.getText('171 of 171 correct')).toBeVisible();
});

test('rotating on question 17 keeps the question, choice, flag and deadline', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.startAsGuest();
  await app.startSubjectTest('English');
  await app.openQuestion(17);
  await app.getChoices().nth(2).click();
  await app.pressButton('Flag question');
  await page.clock.pauseAt(dayjs().add(10, 'minute').toDate());
  await expect(app.getButton(/^Timer, 3/)).toBeVisible();
  const timerText = await app.getButton(/^Timer/).textContent();

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(app.getButton('Question 17, answered, flagged')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(app.getChoices().nth(2)).toBeChecked();
  await expect(app.getButton(/^Timer/)).toHaveText(timerText);
});

test('a double tap on a grid cell leaves its question blank', async ({ app, page }) => {
  await app.startAsGuest();
  await app.startSubjectTest('English');
  await app.pressButton(/^Question grid/);

  await app.getButton('Question 39, blank').dblclick({ delay: 30 });

  await expect(app.getButton('Question grid, 39 of 75')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('the grid reopens at the current question after it was scrolled', async ({ app }) => {
  await app.startAsGuest();
  await app.startSubjectTest('English');
  await app.pressButton(/^Question grid/);
  await app.getButton('Question 75, blank').hover();
  await app.pressDialogButton('Close');

  await app.pressButton(/^Question grid/);

  await expect(app.getButton('Question 1, blank')).toBeInViewport();
});

test('the passage scrolls to each underlined portion', async ({ app, page }) => {
  await app.startAsGuest();
  await app.startSubjectTest('English');
  const items = await loadQuestionItems(getForm('classic-1').sections[0].questionIds.slice(0, 20));

  for (const [index, { question }] of items.entries()) {
    if (question.anchorId) {
      await expect(
        page
          .getByTestId('passage')
          .getByLabel(`(question ${index + 1})`)
          .getByText(String(index + 1), { exact: true }),
      ).toBeInViewport({ ratio: 1 });
    }
    await app.pressButton('Next');
  }
});

test('dragging the divider gives the passage more room', async ({ app, page }) => {
  await app.startAsGuest();
  await app.startSubjectTest('Reading');
  const passage = page.getByTestId('passage');
  const { y, height } = await passage.boundingBox();

  await page.getByRole('slider', { name: 'Passage size' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, y + height + 160, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await passage.boundingBox()).height).toBeGreaterThan(height + 100);
});
