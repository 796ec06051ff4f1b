import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { IoArrowBack, IoPrintOutline } from 'react-icons/io5';
import { Link, Navigate } from 'react-router';
import { Page } from '../../../components/Page';
import { useCompany } from '../../../hooks/useCompany';
import { getCheckLink } from './checkLink';
import { Leaflet } from './Leaflet';
import classes from './LeafletPage.module.css';

export function LeafletPage(): ReactNode {
  const company = useCompany();
  const link = getCheckLink(company);
  if (!link) return <Navigate to="/company" replace />;

  const leaflet = <Leaflet company={company} link={link} />;
  return (
    <Page
      title="Leaflet for customers"
      subtitle="One A5 page, in color or black and white"
      width="narrow"
      actions={
        <>
          <Button component={Link} to="/company" variant="default" leftSection={<IoArrowBack />}>
            Back
          </Button>
          <Button leftSection={<IoPrintOutline />} onClick={() => window.print()}>
            Print or save PDF
          </Button>
        </>
      }
    >
      <div className={classes.preview}>
        <figure aria-label="Leaflet">{leaflet}</figure>
      </div>
      {createPortal(<div className={classes.printout}>{leaflet}</div>, document.body)}
    </Page>
  );
}
