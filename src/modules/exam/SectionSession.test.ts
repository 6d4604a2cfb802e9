import { setClock, shiftClock, toLocalTimestamp } from '../../../test/clock';
import { TestClient } from '../../../test/TestClient';
import { responsesTable, sectionScoresTable } from '../../services/database/tables';
import { findActiveExam } from './activeExam';
import { loadExamHistory } from './history';
import { SectionSession } from './SectionSession';

let client: TestClient;

beforeEach(async () => {
  setClock('2027-01-08T09:00');
  client = await TestClient.createGuest();
});

async function reopenSection() {
  const session = await client.openSection();
  session.advanceClock();
  await client.waitForWrites();
  return session;
}

async function listScores() {
  await client.waitForWrites();
  return sectionScoresTable.findRecords(client.scope);
}

function answerCorrectly(session: SectionSession) {
  session.selectChoice(session.exam.items[session.getState().questionIndex].question.correctIndex);
}

describe('after the process is killed', () => {
  it('restores the choice, the flag and the question index', async () => {
    const session = await client.startExam();
    session.openQuestion(16);
    session.selectChoice(2);
    session.toggleFlag();

    const { questionIndex, drafts } = (await reopenSection()).getState();

    expect({ questionIndex, ...drafts[16] }).toMatchObject({
      questionIndex: 16,
      chosenIndex: 2,
      flagged: true,
    });
  });

  it('restores eliminated choices', async () => {
    (await client.startExam()).toggleElimination(3);

    expect((await reopenSection()).getState().drafts[0].eliminatedIndexes).toEqual([3]);
  });

  it('leaves 30 minutes of Math when killed at 10 minutes and reopened 20 later', async () => {
    const session = await client.startExam({ subject: 'math' });
    shiftClock(10, 'minute');
    session.advanceClock();
    shiftClock(20, 'minute');

    expect((await reopenSection()).getState().clockSec).toBe(1800);
  });

  it('submits once, with 60 minutes used, when reopened 2 hours later', async () => {
    await client.startExam({ subject: 'math' });
    shiftClock(2, 'hour');

    (await reopenSection()).advanceClock();

    expect(await listScores()).toMatchObject([{ subject: 'math', timeUsedSec: 3600 }]);
  });

  it('records the deadline as the time of an automatic submission', async () => {
    await client.startExam({ subject: 'math' });
    shiftClock(2, 'hour');
    await reopenSection();

    const [{ attempt }] = await loadExamHistory(client.scope);
    expect(attempt.sectionSubmittedAt).toEqual([toLocalTimestamp('2027-01-08T10:00')]);
  });

  it('gives Math its whole time after a full exam is left overnight in English', async () => {
    await client.startExam();
    shiftClock(20, 'hour');
    await reopenSection();

    const session = await reopenSection();
    session.startClock();

    expect([session.section.subject, session.getState().clockSec]).toEqual(['math', 3600]);
  });
});

describe('at the deadline', () => {
  it('stores one score when Submit is pressed as the timer expires', async () => {
    const session = await client.startExam();
    shiftClock(45, 'minute');

    session.advanceClock();
    await session.submitAnswers();
    await session.retrySave();

    expect(await listScores()).toMatchObject([{ subject: 'english' }]);
  });

  it('leaves the next section untouched by a repeated submission', async () => {
    const session = await client.startExam();
    await session.submitAnswers();
    await session.retrySave();

    const { section, getState } = await client.openSection();
    expect([section.subject, getState().phase]).toEqual(['math', 'directions']);
  });

  it('scores an answer 100 ms early on slow storage, and rejects one that is late', async () => {
    const session = await client.startExam();
    let finishWrites;
    client.device.writeBarrier = new Promise(resolve => (finishWrites = resolve));

    setClock('2027-01-08T09:44:59.900');
    answerCorrectly(session);
    session.openQuestion(1);
    setClock('2027-01-08T09:45:00.100');
    answerCorrectly(session);
    finishWrites();

    expect(await listScores()).toMatchObject([{ raw: 1 }]);
  });

  it('extends the limit by the time multiplier', async () => {
    const session = await client.startExam({ subject: 'math', timeMultiplier: 1.5 });

    expect(session.getState().clockSec).toBe(5400);
  });
});

describe('when the device clock is set back', () => {
  beforeEach(async () => {
    const session = await client.startExam({ subject: 'math' });
    shiftClock(10, 'minute');
    session.advanceClock();
    shiftClock(-3, 'hour');
  });

  it('gains no time', async () => {
    expect((await reopenSection()).getState().clockSec).toBe(3000);
  });

  it('keeps counting down while only Home is open', async () => {
    await findActiveExam(client.scope);
    shiftClock(5, 'minute');

    expect((await reopenSection()).getState().clockSec).toBe(2700);
  });

  it('keeps counting down from there', async () => {
    await reopenSection();
    shiftClock(5, 'minute');

    expect((await reopenSection()).getState().clockSec).toBe(2700);
  });
});

describe('untimed practice', () => {
  it('counts up and never submits', async () => {
    await client.startExam({ timed: false });
    shiftClock(2, 'hour');

    expect((await reopenSection()).getState()).toMatchObject({ phase: 'running', clockSec: 7200 });
  });

  it('excludes a pause that spans a restart', async () => {
    const session = await client.startExam({ timed: false });
    shiftClock(1, 'minute');
    session.pauseClock();
    shiftClock(1, 'day');

    const resumedSession = await reopenSection();
    resumedSession.startClock();

    expect(resumedSession.getState().clockSec).toBe(60);
  });

  it('is the only mode that can pause', async () => {
    const session = await client.startExam();
    session.pauseClock();

    expect(session.getState().phase).toBe('running');
  });
});

describe('when storage is full', () => {
  let session: SectionSession;

  beforeEach(async () => {
    session = await client.startExam();
    session.selectChoice(1);
    session.openQuestion(1);
    await client.waitForWrites();
    client.device.isStorageFull = true;
    session.selectChoice(2);
    await session.retrySave();
  });

  it('keeps the earlier answers', async () => {
    expect((await client.openSection()).getState().drafts[0].chosenIndex).toBe(1);
  });

  it('saves the failed answer with a later write', async () => {
    client.device.isStorageFull = false;
    session.openQuestion(5);

    expect((await client.openSection()).getState().drafts[1].chosenIndex).toBe(2);
  });
});

describe('submission', () => {
  it('stores a blank as a response without a choice', async () => {
    await client.submitSections([1], { subject: 'reading' });

    expect(await responsesTable.findRecords(client.scope, 'chosen_index IS NULL')).toHaveLength(39);
  });

  it('adds up the visits to a question, without time in the background', async () => {
    const session = await client.startExam({ subject: 'math' });
    shiftClock(3, 'second');
    session.openQuestion(1);
    session.openQuestion(0);
    shiftClock(5, 'minute');
    session.advanceClock();
    shiftClock(2, 'second');
    await session.submitAnswers();

    expect(await responsesTable.findRecord(client.scope, 'question_index = 0')).toMatchObject({
      timeSpentMs: 5000,
    });
  });
});

it('abandons the attempt in progress when another starts', async () => {
  await client.startExam();
  shiftClock(1, 'minute');
  await client.startExam({ subject: 'math' });

  expect((await loadExamHistory(client.scope)).map(({ attempt }) => attempt.state)).toEqual([
    'abandoned',
    'in_progress',
  ]);
});
