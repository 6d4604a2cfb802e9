import { z } from 'zod';
import { flagSchema, numberSchema, textSchema } from './scalarSchemas';

const pointSchema = z.tuple([numberSchema, numberSchema]);
const headingFields = { label: textSchema.optional(), caption: textSchema.optional() };
const drawingFields = { ...headingFields, description: textSchema };

const axisSchema = z
  .strictObject({
    label: textSchema.optional(),
    min: numberSchema,
    max: numberSchema,
    step: numberSchema,
    minorStep: numberSchema.optional(),
  })
  .refine(axis => axis.min < axis.max && axis.step > 0, 'expected min < max and step > 0');

const tableSchema = z.strictObject({
  type: z.literal('table'),
  ...headingFields,
  rows: z.array(z.array(z.string().trim()).min(2)).min(2),
});

const lineGraphSchema = z.strictObject({
  type: z.literal('line-graph'),
  ...drawingFields,
  xAxis: axisSchema,
  yAxis: axisSchema,
  rightAxis: axisSchema.optional(),
  series: z
    .array(
      z.strictObject({
        name: textSchema.optional(),
        style: z.enum(['line', 'curve', 'scatter']).default('line'),
        usesRightAxis: flagSchema,
        points: z.array(pointSchema).min(1),
      }),
    )
    .min(1)
    .max(5),
});

const barGraphSchema = z.strictObject({
  type: z.literal('bar-graph'),
  ...drawingFields,
  xAxis: z.strictObject({ label: textSchema.optional(), categories: z.array(textSchema).min(2) }),
  yAxis: axisSchema,
  series: z
    .array(z.strictObject({ name: textSchema.optional(), values: z.array(numberSchema) }))
    .min(1)
    .max(4),
});

const positionSchema = z.enum([
  'center',
  'above',
  'below',
  'left',
  'right',
  'above-left',
  'above-right',
  'below-left',
  'below-right',
]);
const strokeFields = { dashed: flagSchema, accent: flagSchema };
const shapeFields = {
  ...strokeFields,
  fill: z.enum(['none', 'light', 'shaded', 'blank']).default('none'),
};
const ellipseFields = {
  ...shapeFields,
  center: pointSchema,
  radius: numberSchema,
  radiusY: numberSchema.optional(),
};

const elementSchema = z.discriminatedUnion('shape', [
  z.strictObject({
    shape: z.literal('polygon'),
    ...shapeFields,
    points: z.array(pointSchema).min(3),
  }),
  z.strictObject({
    shape: z.literal('line'),
    ...strokeFields,
    points: z.array(pointSchema).min(2),
    arrow: z.enum(['none', 'end', 'both']).default('none'),
    tickCount: numberSchema.default(0),
  }),
  z.strictObject({ shape: z.literal('circle'), ...ellipseFields }),
  z.strictObject({
    shape: z.literal('arc'),
    ...ellipseFields,
    from: numberSchema,
    to: numberSchema,
  }),
  z.strictObject({
    shape: z.literal('curve'),
    dashed: flagSchema,
    expression: textSchema,
    from: numberSchema,
    to: numberSchema,
  }),
  z.strictObject({
    shape: z.literal('angle'),
    points: z.tuple([pointSchema, pointSchema, pointSchema]),
    right: flagSchema,
    text: textSchema.optional(),
  }),
  z.strictObject({
    shape: z.literal('point'),
    at: pointSchema,
    open: flagSchema,
    text: textSchema.optional(),
    position: positionSchema.default('above'),
  }),
  z.strictObject({
    shape: z.literal('label'),
    at: pointSchema,
    text: textSchema,
    position: positionSchema.default('center'),
  }),
]);

const diagramSchema = z.strictObject({
  type: z.literal('diagram'),
  ...drawingFields,
  xAxis: axisSchema.optional(),
  yAxis: axisSchema.optional(),
  hidesGrid: flagSchema,
  stretches: flagSchema,
  elements: z.array(elementSchema).min(1),
});

export const figureSchema = z.discriminatedUnion('type', [
  tableSchema,
  lineGraphSchema,
  barGraphSchema,
  diagramSchema,
]);

export type Point = z.infer<typeof pointSchema>;
export type Axis = z.infer<typeof axisSchema>;
export type LabelPosition = z.infer<typeof positionSchema>;
export type DiagramElement = z.infer<typeof elementSchema>;
export type TableSource = z.infer<typeof tableSchema>;
export type LineGraphSource = z.infer<typeof lineGraphSchema>;
export type BarGraphSource = z.infer<typeof barGraphSchema>;
export type DiagramSource = z.infer<typeof diagramSchema>;
export type FigureSource = z.infer<typeof figureSchema>;
