import {
  documentId,
  limit,
  orderBy,
  type OrderByDirection,
  type QueryConstraint,
  startAfter,
} from "firebase/firestore/lite";

/**
 * One page by `sortFields` and then the id, which breaks ties. `cursor` is the
 * last item of the previous page.
 */
export function buildPageConstraints<Cursor extends { id: string }>(
  sortFields: (keyof Cursor & string)[],
  direction: OrderByDirection,
  { cursor, pageSize }: { cursor: Cursor | null; pageSize: number }
): QueryConstraint[] {
  const constraints: QueryConstraint[] = [
    ...sortFields.map((field) => orderBy(field, direction)),
    orderBy(documentId(), direction),
    limit(pageSize),
  ];
  if (cursor) {
    const sortValues = sortFields.map((field) => cursor[field]);
    constraints.push(startAfter(...sortValues, cursor.id));
  }
  return constraints;
}
