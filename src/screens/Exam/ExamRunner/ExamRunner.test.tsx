import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setClock, shiftClock } from '../../../../test/clock';
import { FakeDevice } from '../../../../test/fakes/FakeDevice';
import { launchApp, pressAndroidBack, pressButton, selectOption } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import * as AppTextModule from '../../../components/atoms/AppText';
import * as ParagraphModule from '../../../components/content/Paragraph';
import type { ExamOptions } from '../../../modules/exam/attempts';

async function openRunner(options: Partial<ExamOptions> = {}) {
  const client = await TestClient.createGuest();
  await client.startExam(options);
  await client.waitForWrites();
  await launchApp(client.device);
  await pressButton(/Resume exam/);
  await screen.findByLabelText('Choices');
  return client.device;
}

async function pressSubmitSection() {
  await pressButton(/Question grid/);
  await pressButton('Submit section');
}

beforeEach(() => setClock('2027-01-08T09:00'));

describe('rendering', () => {
  afterEach(() => {
    AppTextModule.AppText.mockRestore?.();
    ParagraphModule.Paragraph.mockRestore?.();
  });

  it('re-renders only the header’s and the grid’s clocks on a tick', async () => {
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    const renderParagraph = jest.spyOn(ParagraphModule, 'Paragraph');
    await openRunner();
    await screen.findByLabelText('Question 75, blank', { includeHiddenElements: true });
    jest.clearAllMocks();

    shiftClock(1, 'second');
    await screen.findByText('44:59');

    expect(
      [...renderText.mock.calls, ...renderParagraph.mock.calls].map(([props]) => props.children),
    ).toEqual(['44:59', '44:59 left']);
  });

  it('re-renders no paragraph of the passage or question when an answer is chosen', async () => {
    const renderParagraph = jest.spyOn(ParagraphModule, 'Paragraph');
    await openRunner();
    const initialRenderCount = renderParagraph.mock.calls.length;

    await selectOption(/^B\./);

    expect(initialRenderCount).toBeGreaterThan(5);
    expect(renderParagraph).toHaveBeenCalledTimes(initialRenderCount);
  });
});

describe('the next question', () => {
  const findFirstChoice = () => screen.findByLabelText(/^F\./, { includeHiddenElements: true });

  it('is mounted before Next is pressed', async () => {
    await openRunner();
    const preloadedChoice = await findFirstChoice();

    await pressButton('Next');

    expect(screen.getByRole('radio', { name: /^F\./ })).toBe(preloadedChoice);
  });

  it('is hidden from screen readers', async () => {
    await openRunner();

    expect(isHiddenFromAccessibility(await findFirstChoice())).toBe(true);
  });

  it('takes no keyboard focus', async () => {
    await openRunner();

    expect(await findFirstChoice()).toHaveProp('tabIndex', -1);
  });

  it('takes the screen reader’s focus when it opens', async () => {
    const device = await openRunner();
    await pressButton('Next');

    await waitFor(() => expect(device.focusedLabel).toBe('Question 2'));
  });

  it('stays blank when a press on the previous question ends after Next', async () => {
    await openRunner();
    const previousChoice = screen.getByRole('radio', { name: /^B\./ });
    await pressButton('Next');

    await act(async () => fireEvent.press(previousChoice));

    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });
});

it('letters an even question from F', async () => {
  await openRunner();
  await pressButton('Next');

  expect(screen.getByRole('radio', { name: /^F\./ })).toBeOnTheScreen();
});

it('clears the answer when its choice is crossed out', async () => {
  await openRunner();
  await selectOption(/^B\./);
  await pressButton('Cross out B');

  expect(screen.getByRole('radio', { name: /^B\..*crossed out$/ })).not.toBeChecked();
});

it('jumps to a question from the grid', async () => {
  await openRunner();
  await pressButton(/Question grid/);
  await pressButton('Question 9, blank');

  expect(screen.getByRole('button', { name: 'Question grid, 9 of 75' })).toBeOnTheScreen();
});

it('marks an answered question in the grid', async () => {
  await openRunner();
  await selectOption(/^B\./);
  await pressButton(/Question grid/);

  expect(screen.getByRole('button', { name: 'Question 1, answered' })).toBeOnTheScreen();
});

it('hides the question from screen readers while the grid is open', async () => {
  await openRunner();
  await pressButton(/Question grid/);

  expect(screen.queryByLabelText('Choices')).not.toBeOnTheScreen();
});

it('moves the screen reader’s focus to the grid’s title', async () => {
  const device = await openRunner();
  await pressButton(/Question grid/);

  await waitFor(() => expect(device.focusedLabel).toBe('English'));
});

it('closes the grid on the Android back button', async () => {
  await openRunner();
  await pressButton(/Question grid/);
  await pressAndroidBack();

  expect(screen.queryByLabelText('Question 1, blank')).not.toBeOnTheScreen();
  expect(screen.queryByText('Leave the exam?')).not.toBeOnTheScreen();
});

it('counts 74 blanks in the submit confirmation', async () => {
  await openRunner();
  await selectOption(/^B\./);
  await pressSubmitSection();

  expect(await screen.findByText(/^74 questions are blank/)).toBeOnTheScreen();
});

it('changes nothing when the submission is canceled', async () => {
  await openRunner();
  await selectOption(/^B\./);
  await pressSubmitSection();
  await pressButton('Keep working');

  expect(screen.getByRole('radio', { name: /^B\./ })).toBeChecked();
});

it('shows the next directions when time runs out', async () => {
  await openRunner();
  shiftClock(45, 'minute');

  expect(await screen.findByText('Time’s up. English was submitted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Math' })).toBeOnTheScreen();
});

it('tells the student when an answer cannot be saved', async () => {
  const device = await openRunner();
  device.isStorageFull = true;
  await selectOption(/^B\./);

  expect(await screen.findByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
});

it('asks before leaving on the Android back button', async () => {
  await openRunner();
  await pressAndroidBack();

  expect(await screen.findByRole('heading', { name: 'Leave the exam?' })).toBeOnTheScreen();
});

it('removes a discarded exam from Home', async () => {
  await openRunner();
  await pressButton('Leave exam');
  await pressButton('Discard');
  await pressButton('Discard exam');

  expect(await screen.findByRole('button', { name: 'Take your first exam' })).toBeOnTheScreen();
});

it('keeps the screen awake only while it is open', async () => {
  const device = await openRunner();
  expect(device.wakeLockCount).toBe(1);

  await pressButton('Leave exam');
  await pressButton('Leave for now');

  await waitFor(() => expect(device.wakeLockCount).toBe(0));
});

it('hides the question while untimed practice is paused', async () => {
  await openRunner({ timed: false });
  await pressButton('Pause');

  expect(screen.queryByLabelText('Choices')).not.toBeOnTheScreen();
});

it('brings a hidden timer back at five minutes', async () => {
  await openRunner();
  await pressButton(/^Timer/);
  expect(screen.queryByText('45:00')).not.toBeOnTheScreen();

  shiftClock(40, 'minute');

  expect(await screen.findByText('5:00')).toBeOnTheScreen();
});

describe('the five-minute warning', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await openRunner();
    shiftClock(40, 'minute');
    await screen.findByText('5:00');
  });

  it('is shown', () => {
    expect(screen.getByText('Last 5 minutes')).toBeOnTheScreen();
  });

  it('triggers a haptic', () => {
    expect(device.hapticTypes).toEqual(['warning']);
  });

  it('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '5 minutes left in this section',
    );
  });
});

it('enlarges the passage text', async () => {
  await openRunner();
  await pressButton('Passage text size');
  await selectOption('Extra large');

  expect(within(screen.getByTestId('passage')).getAllByLabelText(/\(question 1\)/)[0]).toHaveStyle({
    fontSize: 24,
  });
});

describe('the break after Math', () => {
  beforeEach(async () => {
    const client = await TestClient.createGuest();
    await client.submitSections([0, 0]);
    await launchApp(client.device);
    await pressButton(/Resume exam/);
  });

  it('lasts ten minutes', async () => {
    expect(await screen.findByRole('timer')).toHaveTextContent('10:00');
  });

  it('ends at the Reading directions, without starting the clock', async () => {
    await screen.findByRole('timer');
    shiftClock(10, 'minute');

    expect(await screen.findByRole('button', { name: 'Start Reading' })).toBeOnTheScreen();
  });
});
