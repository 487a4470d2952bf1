import { audioFiles } from './audio-files';
import { layoutDirection } from './layout-direction';
import { sharing } from './sharing';
import { tokenVault } from './token-vault';

export const phoneServices = { tokenVault, audioFiles, sharing, layoutDirection };
