import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_AVATAR_URL_LENGTH } from '../../domain/api';
import { pickProfilePhoto } from './profilePhoto';

const mockSaveImage = jest.fn();
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync: mockSaveImage }),
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => {
  mockSaveImage.mockResolvedValue({ base64: 'small' });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.jpg', width: 400, height: 300 }],
  });
});

it('crops the centre square', async () => {
  await pickProfilePhoto();

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 50,
    originY: 0,
    width: 300,
    height: 300,
  });
});

it('reduces the photo until its data URI fits', async () => {
  mockSaveImage.mockResolvedValueOnce({ base64: 'A'.repeat(MAX_AVATAR_URL_LENGTH) });

  expect(await pickProfilePhoto()).toBe('data:image/jpeg;base64,small');
});

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickProfilePhoto()).toBeNull();
});
