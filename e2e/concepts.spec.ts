import { orderDrillItems } from '../src/modules/concepts/drillOrder';
import { loadConcept, loadQuestionItems } from '../src/modules/content/contentPack';
import { expect, test } from './support/fixtures';

test('a wrong drill answer shows the correct answer and explanation before Next', async ({
  app,
}) => {
  const [{ question }] = orderDrillItems(
    await loadQuestionItems((await loadConcept('commas')).drillQuestionIds),
    [],
  );
  await app.startAsGuest();
  await app.openTab('Concepts');
  await app.pressButton('Commas Not started');

  await app
    .getChoices()
    .nth((question.correctIndex + 1) % 4)
    .click();
  await app.pressButton('Check answer');

  await expect(app.getText('Correct answer')).toBeVisible();
  await expect(app.getHeading('How to solve it')).toBeVisible();
  await expect(app.getButton('Next')).toBeVisible();
});
