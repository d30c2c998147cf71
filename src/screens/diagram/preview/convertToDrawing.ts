import type { ReactNode } from 'react';
import { parse, type XmlAST } from 'react-native-svg';
import type { Flowchart } from '../../../core/diagram/flowchart';
import { decodeEntities } from '../../../core/diagram/labelText';
import type { RenderedDiagram } from '../../../core/diagram/renderDiagram';
import type { Size } from '../../../core/model/geometry';
import type { Colors } from '../../../theme/colors';
import { typography } from '../../../theme/typography';

export interface DiagramDrawing extends Size {
  viewBox: string;
  elements: ReactNode;
}

type SvgChild = XmlAST | string;

/** What react-native-svg draws on iOS and Android. `image` is absent because it loads a URL. */
const SUPPORTED_TAGS = new Set(
  'g rect circle ellipse line path polygon polyline text tspan'.split(' '),
);
const SUPPORTED_PROPS = new Set([
  ...'x y x1 y1 x2 y2 cx cy r rx ry width height d points transform textAnchor'.split(' '),
  ...'fill fillRule opacity stroke strokeWidth strokeDasharray strokeLinecap'.split(' '),
]);

/** Mermaid measures labels in 16 px Arial, which is as wide as Inter at this size. */
const LABEL_FONT = { fontFamily: typography.bodyMedium.fontFamily, fontSize: '15' };

/** Native code centers each `tspan` on its own, so the bold and plain runs of a line are joined. */
const RUN_BOUNDARY_PATTERN = /<\/tspan><tspan(?! x=)[^>]*>/g;

function listChildElements({ children }: XmlAST): XmlAST[] {
  return children.filter((child) => typeof child !== 'string');
}

/** Applies the colors for which Mermaid has no theme variable. */
function applyColors(element: XmlAST, decisionIds: string[], colors: Colors): void {
  const isDecision = decisionIds.includes(String(element.props.dataId));
  for (const child of listChildElements(element)) {
    const { props, tag } = child;
    if (isDecision && String(props.fill).toUpperCase() === colors.background) {
      props.fill = colors.accentContainer;
    }
    if (element.props.class === 'edgeLabel' && tag === 'rect') props.stroke = 'none';
    applyColors(child, decisionIds, colors);
  }
}

function keepSupportedContent(child: SvgChild): SvgChild[] {
  // react-native-svg's parser leaves entities as they are.
  if (typeof child === 'string') return [decodeEntities(child)];
  const children = child.children.flatMap(keepSupportedContent);
  if (child.tag === 'a') return children;
  if (!SUPPORTED_TAGS.has(child.tag)) return [];
  const props = Object.fromEntries(
    Object.entries(child.props).filter(([name]) => SUPPORTED_PROPS.has(name)),
  );
  return [
    { ...child, children, props: child.tag === 'text' ? { ...props, ...LABEL_FONT } : props },
  ];
}

/** Turns Mermaid's SVG into react-native-svg elements in the app's look. */
export function convertToDrawing(
  { svg, width, height }: RenderedDiagram,
  { nodes }: Flowchart,
  colors: Colors,
): DiagramDrawing {
  const decisionIds = nodes.filter(({ shape }) => shape === 'diamond').map(({ id }) => id);
  const root = parse(svg.replace(RUN_BOUNDARY_PATTERN, ''), (element) => {
    applyColors(element, decisionIds, colors);
    return { ...element, children: element.children.flatMap(keepSupportedContent) };
  });
  if (!root) throw new Error('svg has no root element');
  return { width, height, viewBox: String(root.props.viewBox), elements: root.children };
}
