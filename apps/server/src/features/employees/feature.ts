import {
  employeeSchema,
  listEmployeesQuerySchema,
  updateEmployeeSchema,
} from '@corporate-card/core/schemas/employees';
import { createPageSchema, idParamsSchema } from '@corporate-card/core/schemas/primitives';
import { reminderResultSchema } from '@corporate-card/core/schemas/reminders';
import type { Feature } from '../../feature.ts';
import { deliverReminderJob } from './deliver-reminder.ts';
import { getEmployee, listEmployees } from './employee-queries.ts';
import { remindAllEmployees, remindEmployee } from './remind-employees.ts';
import { updateEmployee } from './update-employee.ts';

const config = { access: 'admin' } as const;
const employeeRouteSchema = { params: idParamsSchema, response: { 200: employeeSchema } };

export const employeesFeature: Feature = {
  jobs: [deliverReminderJob],

  registerRoutes(api, context) {
    api.get(
      '/employees',
      {
        config,
        schema: {
          querystring: listEmployeesQuerySchema,
          response: { 200: createPageSchema(employeeSchema) },
        },
      },
      (request) => listEmployees(context, request.actor, request.query),
    );

    api.get('/employees/:id', { config, schema: employeeRouteSchema }, (request) =>
      getEmployee(context, request.actor, request.params.id),
    );

    api.patch(
      '/employees/:id',
      { config, schema: { ...employeeRouteSchema, body: updateEmployeeSchema } },
      (request) => updateEmployee(context, request.actor, request.params.id, request.body),
    );

    api.post('/employees/:id/reminders', { config, schema: employeeRouteSchema }, (request) =>
      remindEmployee(context, request.actor, request.params.id),
    );

    api.post('/reminders', { config, schema: { response: { 200: reminderResultSchema } } }, (request) =>
      remindAllEmployees(context, request.actor),
    );
  },
};
