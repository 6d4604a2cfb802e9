import { getForm, loadQuestionItems } from '../../src/modules/content/contentPack';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('full exam', async ({ app, page }) => {
  await page.clock.install();
  await app.startAsGuest();
  await captureScreen(app, 'home-first-run');
  await app.pressButton('Full Exam');
  await captureScreen(app, 'setup-full');
  await app.pressButton('Start exam');
  await captureScreen(app, 'runner-directions');
  await app.pressButton('Start English');
  await app.answerCorrectly(getForm('classic-1').sections[0].questionIds, 4);
  await app.pressButton('Flag question');
  await captureScreen(app, 'runner-english-flagged');
  await app.pressButton('Next');
  await app.pressButton(/^Question grid/);
  await captureScreen(app, 'runner-grid');
  await app.pressDialogButton('Submit section');
  await captureScreen(app, 'runner-submit-confirmation');
  await app.pressDialogButton('Submit');
  await captureScreen(app, 'runner-next-section');

  await app.pressButton('Start Math');
  const mathItems = await loadQuestionItems(getForm('classic-1').sections[1].questionIds);
  await app.openQuestion(
    mathItems.findIndex(({ question }) => question.conceptId === 'triangle-trigonometry') + 1,
  );
  await app
    .getButton(/^Cross out/)
    .first()
    .click();
  await app.getChoices().nth(1).click();
  await captureScreen(app, 'runner-math-figure');
  await app.pressButton('Leave exam');
  await captureScreen(app, 'runner-leave-confirmation');
  await app.pressButton('Leave for now');
  await captureScreen(app, 'home-resumable-exam');
  await app.pressButton('Full Exam');
  await app.pressButton('Start exam');
  await captureScreen(app, 'setup-discard-confirmation');
  await app.pressButton('Keep my exam');
  await app.pressButton('Back');
  await app.pressButton(/^Resume exam/);
  await app.submitSection();
  await captureScreen(app, 'runner-break');

  await app.pressButton('Skip break');
  await app.pressButton('Start Reading');
  const readingItems = await loadQuestionItems(getForm('classic-1').sections[2].questionIds);
  await app.openQuestion(readingItems.findIndex(({ question }) => question.anchorId) + 1);
  await captureScreen(app, 'runner-reading');
  await page.clock.fastForward('36:00');
  await captureScreen(app, 'runner-auto-submitted');

  await app.pressButton('Start Science');
  await app.pressButton('Next');
  await app
    .getButton(/^Enlarge figure/)
    .first()
    .click();
  await captureScreen(app, 'figure-full-screen');
  await app.pressDialogButton('Close');
  await page.clock.fastForward('30:05');
  await captureScreen(app, 'runner-science-low-time');
  await page.clock.fastForward('05:00');
  await captureScreen(app, 'results-below-benchmark');
});

test('untimed subject test', async ({ app }) => {
  await app.startAsGuest();
  await app.openTab('Progress');
  await captureScreen(app, 'progress-empty');
  await app.pressButton('Try one subject');
  await app.selectOption(/^Math/);
  await captureScreen(app, 'setup-subject');
  await app.toggleSwitch('Timed');
  await captureScreen(app, 'setup-untimed');
  await app.pressButton('Start Math test');
  await app.pressButton('Start Math');
  await app.answerCorrectly(getForm('classic-1').sections[1].questionIds, 38);
  await app.pressButton('Pause');
  await captureScreen(app, 'runner-paused');
  await app.pressButton('Resume');
  await app.submitSection();
  await app.getHeading('Section').waitFor();
  await captureScreen(app, 'results-subject');
  await app.pressButton('Review answers');
  await app.selectOption('Flagged');
  await captureScreen(app, 'review-empty-filter');
  await app.selectOption('Wrong');
  await app.pressButton(/Math 40/);
  await captureScreen(app, 'review-blank-math');
  await app.pressButton('Back');
  await app.pressButton('Close');
  await captureScreen(app, 'progress-single-attempt');
});
