import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import { Button } from '../atoms/Button';
import { Dialog } from './Dialog';

function DeleteButton({ onDelete }) {
  const dialog = useOverlay();
  return (
    <>
      <Button label="Open" onPress={dialog.onOpen} />
      <Dialog
        {...dialog}
        icon="trash"
        title="Title"
        message=""
        actions={[{ label: 'Delete', onPress: onDelete }]}
        cancelLabel="Keep"
      />
    </>
  );
}

/** Presses `labels` without pauses, waits for the dialog to close, and counts the deletions. */
async function countDeletions(...labels: string[]) {
  const onDelete = jest.fn();
  render(<DeleteButton onDelete={onDelete} />);
  labels.forEach(label => fireEvent.press(screen.getByRole('button', { name: label })));
  await waitFor(() => expect(screen.queryByText('Title')).not.toBeOnTheScreen());
  return onDelete.mock.calls.length;
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('runs an action once, after closing', async () => {
    expect(await countDeletions('Open', 'Delete', 'Delete')).toBe(1);
  });

  it('ignores an action that is pressed while it is closing', async () => {
    expect(await countDeletions('Open', 'Keep', 'Delete')).toBe(0);
  });

  it('forgets an action when it is reopened while closing', async () => {
    expect(await countDeletions('Open', 'Delete', 'Open', 'Keep')).toBe(0);
  });
});
