import './fonts.css';
import './app.css';
import './rendererPolyfills';

import { App } from '../../App';
import { browserServices } from './device/browserServices';
import { deviceControls } from './device/deviceControls';
import { renderRoot } from './renderRoot';
import { SystemDialogHost } from './system/SystemDialogHost';

window.deviceControls = deviceControls;
renderRoot('system', <SystemDialogHost />);
renderRoot('app', <App services={browserServices} />);
