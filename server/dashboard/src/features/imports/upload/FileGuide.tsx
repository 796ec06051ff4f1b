import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { SectionCard } from '../../../components/SectionCard';
import { COLUMN_NAMES, downloadExample, EXAMPLE_ROWS } from '../csvDownloads';
import classes from './FileGuide.module.css';

export function FileGuide(): ReactNode {
  return (
    <SectionCard
      title="Use the list you already have"
      description="It needs each person’s name, email and role, in any order. An expiry date, a status and a leaving date are optional."
      aside={
        <Button variant="default" leftSection={<IoDownloadOutline />} onClick={downloadExample}>
          Download an example
        </Button>
      }
    >
      <div role="group" aria-label="Example" tabIndex={0} className={classes.sheet}>
        <table>
          <thead>
            <tr>
              <td>1</td>
              {COLUMN_NAMES.map((name) => (
                <th key={name}>{name}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {EXAMPLE_ROWS.map((cells, rowIndex) => (
              <tr key={rowIndex}>
                <td>{rowIndex + 2}</td>
                {cells.map((cell) => (
                  <td key={cell}>{cell}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </SectionCard>
  );
}
