import './browser/noIdleWait';

import {createRoot} from 'react-dom/client';

import {createServices} from '@recado/lib/services';

import {App} from '../App';
import {BrowserPhone} from './browser/browserPhone';
import {actAsPhone, elementById} from './browser/frame';
import {Panel} from './panel/Panel';
import {screenPortStandIns} from './standIns/screenPorts';

const phone = new BrowserPhone();
const services = createServices(phone.app, screenPortStandIns(phone));

const screen = elementById('app');
const panel = elementById('panel');
actAsPhone(screen, panel);

createRoot(screen).render(<App services={services} />);
createRoot(panel).render(<Panel phone={phone} services={services} />);
