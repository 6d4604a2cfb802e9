import type { Locator, Page } from '@playwright/test';
import { takeSignInCode } from '../../dev/backend/inbox';
import { loadQuestionItems } from '../../src/modules/content/contentPack';
import { BACKEND_URLS } from './urls';

type Name = string | RegExp;

/** Drives the preview as a student would, by role and label. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: Name): Locator {
    // Playwright counts an off-screen view as visible, so preloaded pages are excluded here.
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([data-testid="inert-view"][aria-hidden="true"] *)'));
  }

  getChoices(): Locator {
    return this.page.getByRole('radiogroup', { name: 'Choices' }).getByRole('radio');
  }

  getCardSide(name: 'Front' | 'Back'): Locator {
    return this.page.getByRole('group', { name });
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  pressDialogButton(name: Name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  selectOption(name: Name) {
    return this.page.getByRole('radio', { name }).click();
  }

  toggleSwitch(name: Name) {
    return this.page.getByRole('switch', { name }).click();
  }

  fillField(name: string, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async chooseFile(openPicker: () => Promise<void>, name: string, buffer: Buffer) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  async startAsGuest(path = '/') {
    await this.page.goto(path);
    await this.pressButton('Continue as guest');
    await this.getButton('Settings').waitFor();
  }

  /** Completes sign-in from the email screen. */
  async enterCredentials(email: string) {
    await this.fillField('Email', email);
    await this.pressButton('Send code');
    await this.fillField('Six-digit code', await takeSignInCode(BACKEND_URLS.inboxUrl, email));
    await this.getButton('Settings').waitFor();
  }

  async startSignedIn(email: string) {
    await this.page.goto('/');
    await this.pressButton('Sign in');
    await this.enterCredentials(email);
  }

  /** Goes from Home to Settings, waits for a finished backup, and returns. */
  async waitForBackup(timeoutMs = 60_000) {
    await this.pressButton('Settings');
    await this.getText(/^Last backup/).waitFor({ timeout: timeoutMs });
    await this.pressButton('Back');
  }

  async startSubjectTest(subjectName: string) {
    await this.pressButton('Subject Test');
    await this.selectOption(new RegExp(`^${subjectName}`));
    await this.pressButton(`Start ${subjectName} test`);
    await this.pressButton(`Start ${subjectName}`);
  }

  /** Answers the first `correctCount` questions of the open section correctly. */
  async answerCorrectly(questionIds: string[], correctCount: number) {
    const items = await loadQuestionItems(questionIds.slice(0, correctCount));
    for (const [index, { question }] of items.entries()) {
      if (index > 0) {
        await this.pressButton('Next');
      }
      await this.getChoices().nth(question.correctIndex).click();
    }
  }

  async openQuestion(questionNumber: number) {
    await this.pressButton(/^Question grid/);
    await this.pressDialogButton(new RegExp(`^Question ${questionNumber},`));
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async submitSection() {
    await this.pressButton(/^Question grid/);
    await this.pressDialogButton('Submit section');
    await this.pressDialogButton('Submit');
  }

  async createDeck(name: string) {
    await this.openTab('Decks');
    await this.pressButton('New deck');
    await this.fillField('Deck name', name);
    await this.pressButton('Create deck');
  }

  async addTextCard(frontText: string, backText: string) {
    await this.pressButton('Add card');
    await this.fillField('Front text', frontText);
    await this.fillField('Back text', backText);
    await this.pressButton('Save');
  }

  async addPhoto(sideName: 'Front' | 'Back', photo: Buffer) {
    await this.getCardSide(sideName).getByRole('button', { name: 'Add photo' }).click();
    await this.chooseFile(() => this.pressButton('Choose from library'), 'photo.jpg', photo);
    await this.getCardSide(sideName).getByRole('button', { name: 'Remove photo' }).waitFor();
  }

  async startRecording(sideName: 'Front' | 'Back') {
    await this.getCardSide(sideName).getByRole('button', { name: 'Record' }).click();
  }

  /** Drags the top flashcard sideways and keeps the pointer down. */
  async dragCard(distance: number) {
    const box = await this.getButton(/^(Front|Back):/).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x - distance / 2, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance / 2, y, { steps: 12 });
  }
}
