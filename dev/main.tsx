import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {browserDevice} from './browser/browserDevice';
import Preview from './preview/Preview';
import './preview/preview.css';

browserDevice().then(device => {
  const root = document.body.appendChild(document.createElement('div'));
  createRoot(root).render(
    <Preview device={device}>
      <App device={device} />
    </Preview>,
  );
});
