import dayjs from 'dayjs';
import { orderDrillItems } from '../../src/modules/concepts/drillOrder';
import { DRILL_QUESTION_COUNT } from '../../src/modules/concepts/drillRepository';
import { loadConcept, loadQuestionItems } from '../../src/modules/content/contentPack';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('lesson, drill and plan', async ({ app, page }) => {
  await app.startAsGuest();
  await app.pressButton('Add your test date');
  await app.pressButton(dayjs().format('dddd, MMMM D, YYYY'));
  await captureScreen(app, 'test-date');
  await app.pressButton('Save date');
  await app.openTab('Concepts');
  await app.selectOption('Math');
  await captureScreen(app, 'concepts-not-started');
  await app.pressButton(/^Mistakes/);
  await captureScreen(app, 'mistakes-none');
  await app.pressButton('Back');
  await app.pressButton('Algebraic fractions and radical equations lesson');
  await captureScreen(app, 'lesson');
  await app.pressButton('Start drill');
  await captureScreen(app, 'drill-unanswered');

  const [first, second] = orderDrillItems(
    await loadQuestionItems((await loadConcept('algebraic-fractions')).drillQuestionIds),
    [],
  );
  await app
    .getChoices()
    .nth((first.question.correctIndex + 1) % 4)
    .click();
  await app.pressButton('Check answer');
  await captureScreen(app, 'drill-wrong');
  await app.pressButton('Next');
  await app.getChoices().nth(second.question.correctIndex).click();
  await app.pressButton('Check answer');
  await captureScreen(app, 'drill-right');
  await app.pressButton('End drill');
  await captureScreen(app, 'drill-summary');
  await app.pressButton('Done');
  await app.pressButton(/^Mistakes/);
  await captureScreen(app, 'mistakes-nothing-due');
  await app.pressButton('Back');

  await app.openTab('Home');
  await app.pressButton(/^Drill /);
  await captureScreen(app, 'drill-passage');
  for (let index = 0; index < DRILL_QUESTION_COUNT; index += 1) {
    await app.getChoices().first().click();
    await app.pressButton('Check answer');
    await app.pressButton('Next');
  }
  await app.pressButton('Done');
  await page.getByText('1 of 1 done').waitFor();
  await captureScreen(app, 'home-plan-complete');
});
