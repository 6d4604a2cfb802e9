import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserServices } from './browser/createBrowserServices';
import './preview.css';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createBrowserServices()} />,
);
