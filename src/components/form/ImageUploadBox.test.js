import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { baseQuery } from '../../api/baseQuery';
import { ImageUploadBox } from './ImageUploadBox';

jest.mock('../../api/baseQuery', () => ({
  ...jest.requireActual('../../api/baseQuery'),
  baseQuery: jest.fn(),
}));

const image = { id: 'image-id' };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not returned, since it lasts as long as the upload.
  await act(async () => {
    fireEvent.press(button);
  });
}

async function choosePhoto({
  pickImage = async () => 'file',
  onUploaded,
} = {}) {
  renderWithProviders(
    <ImageUploadBox title="Photo" onUploaded={onUploaded} />,
    { imagePicker: { pickImage } },
  );
  await pressButton('Choose photo');
}

beforeEach(() => {
  jest.useFakeTimers();
  baseQuery.mockReset();
});

test('progress is shown while the file is sent', async () => {
  baseQuery.mockReturnValue(new Promise(() => {}));
  await choosePhoto();
  await waitFor(() => expect(baseQuery).toHaveBeenCalled());

  act(() => baseQuery.mock.calls[0][0].onUploadProgress({ progress: 0.4 }));

  expect(screen.getByText('Uploading… 40%')).toBeVisible();
});

test('a failed upload is retried without choosing the file again', async () => {
  const pickImage = jest.fn(async () => 'file');
  const onUploaded = jest.fn();
  baseQuery
    .mockResolvedValueOnce({ error: { status: null, message: 'Too slow.' } })
    .mockResolvedValueOnce({ data: image });
  await choosePhoto({ pickImage, onUploaded });

  await pressButton('Retry upload');

  await waitFor(() => expect(onUploaded).toHaveBeenCalledWith(image));
  expect(pickImage).toHaveBeenCalledTimes(1);
});

test('a refused file shows the reason and offers no retry', async () => {
  baseQuery.mockResolvedValue({
    error: { status: 413, message: 'Over 15 MB.' },
  });

  await choosePhoto();

  expect(await screen.findByText('Over 15 MB.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull();
});

test("the picker's failure is shown", async () => {
  await choosePhoto({
    pickImage: () => Promise.reject(new Error('Allow access to your photos.')),
  });

  expect(await screen.findByText('Allow access to your photos.')).toBeVisible();
});
