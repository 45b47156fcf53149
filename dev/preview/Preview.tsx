import {useState, type PropsWithChildren} from 'react';
import type {FakeDevice} from '../fakes/fakeDevice';
import Controls from './Controls';

type PreviewProps = PropsWithChildren<{device: FakeDevice}>;

const Preview = ({device, children}: PreviewProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const [isTablet, setIsTablet] = useState(false);
  return (
    <div className="preview">
      <header>
        <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          Preview controls
        </button>
      </header>
      {isOpen && (
        <aside aria-label="Preview controls">
          <button className="size" onClick={() => setIsTablet(!isTablet)}>
            {isTablet ? 'Phone size' : 'Tablet size'}
          </button>
          <Controls device={device} />
        </aside>
      )}
      <main className={isTablet ? 'tablet' : 'phone'}>{children}</main>
    </div>
  );
};

export default Preview;
