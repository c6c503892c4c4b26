import type {ScreenPorts} from '@recado/lib/ports';

import {display} from './display';
import {files} from './files';
import {permissions} from './permissions';
import {shell} from './shell';

export function createScreenPorts(sourceUrl: string): ScreenPorts {
  return {display, files, permissions, shell, sourceUrl};
}
