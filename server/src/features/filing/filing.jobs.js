import { enqueueReminders } from './reminders.service.js';

export const enqueueRemindersJob = {
  name: 'enqueue-pct-reminders',
  // Hourly in office hours: the 9:00 run sends the day's reminders and the others cover an outage.
  cron: '0 9-17 * * *',
  handler: enqueueReminders,
};

export const filingJobs = [enqueueRemindersJob];
