import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';
import { App } from '../App';
import type { ExamOptions } from '../src/modules/exam/attempts';
import { FakeDevice } from './fakes/FakeDevice';
import { TestClient } from './TestClient';

type Name = string | RegExp;

/** Launches the app on `device`, after killing the running one, and waits for its first screen. */
export async function launchApp(device = new FakeDevice()): Promise<FakeDevice> {
  await cleanupAsync();
  render(<App services={device.services} />);
  await screen.findAllByRole('heading');
  return device;
}

export async function launchAsGuest(): Promise<FakeDevice> {
  return launchApp((await TestClient.createGuest()).device);
}

async function pressControl(role: string, name: Name) {
  // A dialog's controls follow those of the screen behind it.
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: Name) {
  return pressControl('switch', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function setAppState(status: AppStateStatus) {
  return act(async () => AppState.emitChange(status));
}

export function pressAndroidBack() {
  return act(async () => BackHandler.emitBackPress());
}

export async function openDeck(device: FakeDevice, deckName: string) {
  await launchApp(device);
  await openTab('Decks');
  await pressButton(deckName);
}

/** Submits an exam as a guest, then launches the app and opens that exam's results. */
export async function openResults(correctCounts: number[], options: Partial<ExamOptions>) {
  const client = await TestClient.createGuest();
  await client.submitSections(correctCounts, options);
  await launchApp(client.device);
  await openTab('Progress');
  await pressButton(/Test \d/);
}
