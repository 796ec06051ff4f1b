import type { ReactNode } from 'react';
import { IoCheckmarkCircle, IoHandLeft } from 'react-icons/io5';
import type { Company } from '../../../api/types';
import { createQrSvgUrl } from './checkLink';
import classes from './Leaflet.module.css';

/** An A5 page that scales to the width of its parent. */
export function Leaflet({ company, link }: { company: Company; link: string }): ReactNode {
  const { host, pathname } = new URL(link);
  return (
    <div className={classes.leaflet}>
      <div className={classes.content}>
        <div className={classes.company}>
          {company.logo_url && <img src={company.logo_url} alt="" />}
          <bdi>{company.name}</bdi>
        </div>
        <p className={classes.headline}>Someone at the door says we sent them?</p>
        <ol className={classes.steps}>
          <li>Keep the door closed.</li>
          <li>Point your phone’s camera at this code, and open the link.</li>
          <li>Scan their card or type its ID.</li>
        </ol>
        <div className={classes.codeBox}>
          <img src={createQrSvgUrl(link)} alt="QR code of the check link" />
          <dl className={classes.advice}>
            <dt>
              <IoCheckmarkCircle size="1.3em" /> It says Active?
            </dt>
            <dd>Compare the photo with their face.</dd>
            <dt>
              <IoHandLeft size="1.3em" /> Anything else?
            </dt>
            <dd>Don’t let them in or pay. Call us on a number you already have.</dd>
          </dl>
          <p className={classes.link}>
            Or type <b>{host + pathname}</b>
          </p>
        </div>
        <p className={classes.footer}>
          Keep this by your door. Never use a link that a visitor gives you.
        </p>
      </div>
    </div>
  );
}
