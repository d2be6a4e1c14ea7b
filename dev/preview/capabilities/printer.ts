import type {Printer} from '../../../src/platform/printer';
import {createBlobUri, downloadFile} from './browserFiles';

/** Reports one virtual printer, which downloads the ESC/POS bytes of a job. */
export const previewPrinter: Printer = {
  async scanDevices(onDiscover) {
    onDiscover({id: 'preview-printer', name: 'Preview printer'});
    return {status: 'completed'};
  },

  async writeBytes(_deviceId, bytes) {
    downloadFile(createBlobUri(bytes), 'print-job.bin');
    return {status: 'completed'};
  },
};
