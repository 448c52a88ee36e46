import '@fontsource/roboto/latin-300.css';
import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-700.css';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';

createRoot(document.getElementById('root')!).render(<App />);
