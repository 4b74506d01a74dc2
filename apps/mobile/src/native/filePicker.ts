import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  FileAccessDeniedError,
  IMAGE_COMPRESSION,
  type FilePicker,
  type FileSource,
  type LocalFile,
} from '../services';
import { adoptFile } from './files';
import { requestCameraAccess } from './permissions';

// Without all four settings, iOS hands over HEIC data that is labelled as JPEG.
const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: IMAGE_COMPRESSION.maxEdgePx,
  maxHeight: IMAGE_COMPRESSION.maxEdgePx,
  quality: IMAGE_COMPRESSION.quality,
  assetRepresentationMode: 'compatible',
};
const UNLIMITED_SELECTION = 0;
const IOS_DISMISSAL_MS = 500;

function adoptImage(asset: Asset, index: number): Promise<LocalFile> {
  if (!asset.uri) throw new Error(`the picked image at index ${index} has no uri`);
  const mimeType = !asset.type || asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  // The library's own file name is a UUID.
  return adoptFile(asset.uri, `image-${index + 1}.${mimeType.replace('image/', '')}`, mimeType);
}

async function adoptImages(response: ImagePickerResponse): Promise<LocalFile[]> {
  if (response.errorCode === 'permission') throw new FileAccessDeniedError(response.errorMessage);
  if (response.errorCode) throw new Error(response.errorMessage ?? response.errorCode);
  return Promise.all((response.assets ?? []).map(adoptImage));
}

// The system's picker grants access to the chosen photos, so there is no permission to request.
async function pickPhotos(): Promise<LocalFile[]> {
  const options = { ...IMAGE_OPTIONS, selectionLimit: UNLIMITED_SELECTION };
  return adoptImages(await launchImageLibrary(options));
}

async function takePhoto(): Promise<LocalFile[]> {
  if (!(await requestCameraAccess())) throw new FileAccessDeniedError('camera access is denied');
  return adoptImages(await launchCamera(IMAGE_OPTIONS));
}

async function adoptDocument({ uri, name, type }: DocumentPickerResponse): Promise<LocalFile> {
  // Access to `uri` is temporary. `name` comes from another app, so it stays out of the path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`cannot copy ${uri}: ${copy.copyError}`);
  return adoptFile(copy.localUri, name ?? 'document', type ?? 'application/octet-stream');
}

async function pickDocuments(): Promise<LocalFile[]> {
  try {
    const documents = await pick({
      type: [types.pdf, types.plainText, types.docx, types.images],
      allowMultiSelection: true,
    });
    return await Promise.all(documents.map(adoptDocument));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

const PICKERS: Record<FileSource, () => Promise<LocalFile[]>> = {
  photos: pickPhotos,
  camera: takePhoto,
  documents: pickDocuments,
};

export const filePicker: FilePicker = {
  sources: ['photos', 'camera', 'documents'],
  async pickFiles(source) {
    const pickedFiles = await PICKERS[source]();
    // iOS answers while the picker still slides away. A sheet under it cannot close until then.
    if (Platform.OS === 'ios') {
      await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
    }
    return pickedFiles;
  },
};
