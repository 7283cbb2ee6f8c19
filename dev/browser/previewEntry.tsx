import './fonts.css';

import { PreviewPage } from './panel/PreviewPage';
import { renderRoot } from './renderRoot';

renderRoot('preview', <PreviewPage />);
