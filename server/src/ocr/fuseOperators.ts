import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = onnxProto;
const { AttributeType } = onnx.AttributeProto;

type GraphNode = Onnx.INodeProto;

interface GraphContext {
  constants: Map<string | undefined, Onnx.ITensorProto | null | undefined>;
  /** The output channels of the latest convolution. */
  channelCount: number;
}

/** `replace` receives consecutive nodes of the types `opTypes`, and returns undefined when they do not match. */
interface RewriteRule {
  opTypes: string[];
  replace(nodes: GraphNode[], context: GraphContext): GraphNode[] | undefined;
}

/** Returns the node's constant operand, when that is one float. */
function readScalarOperand({ constants }: GraphContext, node: GraphNode | undefined): number | undefined {
  const bytes = node?.input?.map((name) => constants.get(name)?.rawData).find(Boolean);
  return bytes?.length === Float32Array.BYTES_PER_ELEMENT ? Buffer.from(bytes).readFloatLE() : undefined;
}

function createFloatAttribute(name: string, value: number): Onnx.IAttributeProto {
  return { name, type: AttributeType.FLOAT, f: value };
}

function createFilledConstant(name: string, dims: [number, ...number[]], value: number): GraphNode {
  const tensor = { dims, dataType: onnx.TensorProto.DataType.FLOAT, floatData: Array(dims[0]).fill(value) };
  return {
    opType: 'Constant',
    output: [name],
    attribute: [{ name: 'value', type: AttributeType.TENSOR, t: tensor }],
  };
}

// x * clip(x + 3, 0, 6) / 6 = x * hardSigmoid(x)
const HARD_SWISH_RULE: RewriteRule = {
  opTypes: ['Add', 'Clip', 'Mul', 'Div'],
  replace([add, , , divide], context) {
    const [input] = add?.input ?? [];
    if (!input || readScalarOperand(context, add) !== 3 || readScalarOperand(context, divide) !== 6)
      return undefined;
    const [ones, copy, gate] = [`${input}.ones`, `${input}.copy`, `${input}.gate`];
    const group = { name: 'group', type: AttributeType.INT, i: context.channelCount };
    const slopeAndOffset = [createFloatAttribute('alpha', 1 / 6), createFloatAttribute('beta', 1 / 2)];
    return [
      // The runtime keeps HardSigmoid in its blocked layout only by fusing it into a convolution: here an identity.
      createFilledConstant(ones, [context.channelCount, 1, 1, 1], 1),
      { opType: 'Conv', input: [input, ones], output: [copy], attribute: [group] },
      { opType: 'HardSigmoid', input: [copy], output: [gate], attribute: slopeAndOffset },
      { opType: 'Mul', input: [input, gate], output: divide?.output },
    ];
  },
};

// scale * x + bias = batchNormalization(x, scale, bias, mean 0, variance 1)
const AFFINE_RULE: RewriteRule = {
  opTypes: ['Mul', 'Add'],
  replace([multiply, add], context) {
    const input = multiply?.input?.find((name) => !context.constants.has(name));
    const scale = readScalarOperand(context, multiply);
    const bias = readScalarOperand(context, add);
    if (!input || scale === undefined || bias === undefined) return undefined;
    const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 }).map(([name, value]) =>
      createFilledConstant(`${input}.${name}`, [context.channelCount], value),
    );
    const inputs = [input, ...parameters.flatMap(({ output }) => output ?? [])];
    const attribute = [createFloatAttribute('epsilon', 0)];
    return [...parameters, { opType: 'BatchNormalization', input: inputs, output: add?.output, attribute }];
  },
};

/** Removes the next node, or the next sequence that a rule matches, and returns what takes its position. */
function takeNextNodes(pendingNodes: GraphNode[], context: GraphContext): GraphNode[] {
  for (const { opTypes, replace } of [HARD_SWISH_RULE, AFFINE_RULE]) {
    const hasOpTypes = opTypes.every((opType, index) => pendingNodes[index]?.opType === opType);
    const replacement = hasOpTypes ? replace(pendingNodes, context) : undefined;
    if (replacement) {
      pendingNodes.splice(0, opTypes.length);
      return replacement;
    }
  }
  return pendingNodes.splice(0, 1);
}

/**
 * Rewrites a PP-OCRv4 model into one that gives the same output in less time. The published graph follows
 * each convolution with eight scalar operators, each a pass over memory outside ONNX Runtime's blocked
 * layout. The runtime fuses their replacements, or runs them in that layout.
 */
export function fuseOperators(modelBytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  const nodes = model.graph?.node ?? [];
  const constantNodes = nodes.filter(({ opType }) => opType === 'Constant');
  const pendingNodes = nodes.filter(({ opType }) => opType !== 'Constant');
  const constants = new Map(constantNodes.map(({ output, attribute }) => [output?.[0], attribute?.[0]?.t]));
  const context = { constants, channelCount: 0 };

  const outputNodes = [...constantNodes];
  for (let node = pendingNodes[0]; node; node = pendingNodes[0]) {
    if (node.opType === 'Conv') context.channelCount = Number(constants.get(node.input?.[1])?.dims?.[0]);
    outputNodes.push(...takeNextNodes(pendingNodes, context));
  }
  return onnx.ModelProto.encode({ ...model, graph: { ...model.graph, node: outputNodes } }).finish();
}
