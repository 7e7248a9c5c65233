import { Children, createContext, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

export const InListGroupContext = createContext(false);

/** Rows that share one card, with a line between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      <InListGroupContext value>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </InListGroupContext>
    </Card>
  );
}
