import type { ReactNode } from 'react';
import styles from './Table.module.css';

type TableWidth = 'medium' | 'wide' | 'extra-wide';

export interface Column<Row> {
  title: string;
  renderCell: (row: Row) => ReactNode;
  isAlignedRight?: boolean;
  isTitleHidden?: boolean;
  /** The smallest table width at which the column appears. */
  minTableWidth?: TableWidth;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
}

function getCellAttributes<Row>(column: Column<Row>) {
  return { 'data-aligned-right': column.isAlignedRight, 'data-min-table-width': column.minTableWidth };
}

export function Table<Row>({ label, columns, rows, getRowKey }: TableProps<Row>) {
  return (
    <div className={styles.frame}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map((column, index) => (
              <th key={index} scope="col" {...getCellAttributes(column)}>
                <span className={column.isTitleHidden ? 'visually-hidden' : undefined}>{column.title}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)}>
              {columns.map((column, index) => (
                <td key={index} {...getCellAttributes(column)}>
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface TitleCellProps {
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Makes the whole row clickable. */
  onClick?: () => void;
}

export function TitleCell({ leading, title, subtitle, onClick }: TitleCellProps) {
  return (
    <div className={styles.titleCell}>
      {leading}
      <div>
        {onClick ? (
          <button type="button" className={styles.rowButton} onClick={onClick}>
            {title}
          </button>
        ) : (
          <span className={styles.title}>{title}</span>
        )}
        {subtitle && <small>{subtitle}</small>}
      </div>
    </div>
  );
}

export function ActionsCell({ children }: { children: ReactNode }) {
  return <div className={styles.actionsCell}>{children}</div>;
}

interface NarrowTableDetailProps {
  /** The `minTableWidth` of the value's own column. */
  columnMinTableWidth: Exclude<TableWidth, 'extra-wide'>;
  children: ReactNode;
}

/** Repeats a value while the table is too narrow for its own column. */
export function NarrowTableDetail({ columnMinTableWidth, children }: NarrowTableDetailProps) {
  return (
    <span className={styles.narrowDetail} data-hidden-from={columnMinTableWidth}>
      {children}
    </span>
  );
}
