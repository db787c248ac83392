import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { useApiForm } from '../../hooks/useApiForm';
import { SubmitFooter } from './SubmitFooter';

function NoteForm({ onSubmit }) {
  const form = useApiForm({ defaultValues: { note: '' }, onSubmit });
  return <SubmitFooter form={form} label="Save" />;
}

async function submitWithError(error) {
  renderWithProviders(<NoteForm onSubmit={() => Promise.reject(error)} />);
  await act(async () => fireEvent.press(screen.getByText('Save')));
}

test('points to the inputs that the server refused', async () => {
  await submitWithError({
    status: 422,
    validationErrors: [{ field: 'note', message: 'Enter a note.' }],
  });

  expect(screen.getByText('Check the marked details above.')).toBeTruthy();
});

test('shows an error that belongs to no input', async () => {
  await submitWithError({ status: 409, message: 'This slot is taken.' });

  expect(screen.getByText('This slot is taken.')).toBeTruthy();
});
