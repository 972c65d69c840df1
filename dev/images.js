import { convertToJpeg } from '../services/imageConversion';

function chooseFiles({ multiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple,
      onchange: () => resolve([...input.files].map((file) => ({ uri: URL.createObjectURL(file) }))),
      oncancel: () => resolve([]),
    });
    input.click();
  });
}

/** The browser's file dialog stands in for both the camera and the gallery. */
export const images = {
  pickFromLibrary: async (limit) => (await chooseFiles({ multiple: limit > 1 })).slice(0, limit),
  takePhoto: () => chooseFiles({ multiple: false }),
  convertToJpeg,
};
