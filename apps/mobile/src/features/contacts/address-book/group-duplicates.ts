import type { TimeSlicer } from '../time-slicer';
import type { ParsedContact } from './address-book';

/** The contact with the lowest id is first, whatever the order of the read. */
export type ContactGroup = [ParsedContact, ...ParsedContact[]];

/** A node of a disjoint-set forest. Only a root's `group` is complete. */
interface GroupNode {
  group: ContactGroup;
  parent: GroupNode | null;
}

/**
 * Groups contacts that share both their name and a number. A number alone can be a household's
 * landline, and a name alone can belong to two people.
 */
export async function groupDuplicates(
  contacts: readonly ParsedContact[],
  slicer: TimeSlicer,
): Promise<ContactGroup[]> {
  const nodes: GroupNode[] = [];
  const nodesByKey = new Map<string, GroupNode>();
  await slicer.visitItems(contacts, (contact) => {
    const node: GroupNode = { group: [contact], parent: null };
    nodes.push(node);
    listNumberKeys(contact).forEach((numberKey) => {
      const key = `${numberKey} ${contact.foldedName}`;
      const duplicateNode = nodesByKey.get(key);
      if (duplicateNode) {
        mergeRoots(findRoot(duplicateNode), findRoot(node));
      }
      nodesByKey.set(key, node);
    });
  });

  const groups: ContactGroup[] = [];
  await slicer.visitItems(nodes, (node) => {
    if (node.parent) {
      findRoot(node).group.push(node.group[0]);
    } else {
      groups.push(node.group);
    }
  });
  return groups;
}

function listNumberKeys({ numbers, incompleteNumbers }: ParsedContact): string[] {
  return numbers.map(({ phoneHash }) => phoneHash).concat(incompleteNumbers);
}

/** Halves the path as it goes, which keeps thousands of copies of one contact near-linear. */
function findRoot(startNode: GroupNode): GroupNode {
  let node = startNode;
  while (node.parent) {
    node.parent = node.parent.parent ?? node.parent;
    node = node.parent;
  }
  return node;
}

function mergeRoots(first: GroupNode, second: GroupNode): void {
  if (first.group[0].deviceContact.id > second.group[0].deviceContact.id) {
    first.parent = second;
  } else if (first !== second) {
    second.parent = first;
  }
}
