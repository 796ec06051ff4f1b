import { ActionIcon } from '@mantine/core';
import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';
import { useLocation, useNavigate, useParams } from 'react-router';
import { DETAIL_ELEMENT_ID } from '../focus';
import { DetailContent } from './DetailContent';
import classes from './DetailPanel.module.css';

export function DetailPanel(): ReactNode {
  const { id = '' } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const panelRef = useRef<HTMLElement>(null);

  useEffect(() => panelRef.current?.focus({ preventScroll: true }), [id]);

  function closePanel(): void {
    void navigate({ pathname: '/authorizations', search }, { preventScrollReset: true });
  }

  function handleKeyDown({ key, target, currentTarget }: KeyboardEvent): void {
    // React also bubbles events from the dialogs, which are portals outside this element.
    if (key === 'Escape' && target instanceof Node && currentTarget.contains(target)) closePanel();
  }

  return (
    <aside
      ref={panelRef}
      id={DETAIL_ELEMENT_ID}
      aria-label="Authorization details"
      tabIndex={-1}
      className={classes.panel}
      onKeyDown={handleKeyDown}
    >
      <ActionIcon aria-label="Close details" className={classes.closeButton} onClick={closePanel}>
        <IoClose size={22} />
      </ActionIcon>
      <DetailContent key={id} id={id} />
    </aside>
  );
}
