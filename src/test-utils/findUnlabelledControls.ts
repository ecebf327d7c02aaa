import type {
  ReactTestRendererJSON,
  ReactTestRendererNode,
} from "react-test-renderer";

/** These host components have a role without declaring one. */
const INPUT_TYPES = ["TextInput", "RCTSwitch", "AndroidSwitch"];

function isHidden({ props }: ReactTestRendererJSON): boolean {
  return Boolean(props["aria-hidden"] || props.accessibilityElementsHidden);
}

function getAccessibleName(node: ReactTestRendererNode): string {
  if (typeof node === "string") return node;
  if (isHidden(node)) return "";

  const label = node.props["aria-label"] ?? node.props.accessibilityLabel;
  return label ?? (node.children ?? []).map(getAccessibleName).join("");
}

function isUnlabelledControl(node: ReactTestRendererJSON): boolean {
  const { type, props } = node;
  if (INPUT_TYPES.includes(type)) return getAccessibleName(node) === "";

  const isPressable = props.onClick !== undefined && props.accessible !== false;
  const hasRole = Boolean(props.role ?? props.accessibilityRole);
  return isPressable && (!hasRole || getAccessibleName(node) === "");
}

/** The controls that a screen reader reaches, but that lack a role or a name. */
export function findUnlabelledControls(
  nodes: (ReactTestRendererNode | null)[]
): ReactTestRendererJSON[] {
  return nodes.flatMap((node) => {
    if (node === null || typeof node === "string" || isHidden(node)) return [];
    return isUnlabelledControl(node)
      ? [node]
      : findUnlabelledControls(node.children ?? []);
  });
}
