import type { DispatchJob, Job } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { TimesAndNotes } from '@/components/dispatch-job/times-and-notes';
import { useAvailabilityCheck } from '@/components/dispatch-job/use-availability-check';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useHasSidebar } from '@/components/ui/layout-context';
import { QueryState } from '@/components/ui/query-state';
import { useJobRecord } from '@/hooks/api/board';
import { useJobAction } from '@/hooks/api/job-actions';
import { useNow } from '@/hooks/device/use-now';
import { useActionForm } from '@/hooks/use-action-form';
import { newId } from '@/utils/new-id';
import { AssigneeField } from './assignee-field';
import { ClassFields } from './class-fields';
import { DatesField } from './dates-field';
import { jobForm, startingValues } from './job-form';
import { ReachBanner } from './reach-banner';
import { SchoolField } from './school-field';

type PostJobFormProps = { like?: Job; onPosted: (job: DispatchJob) => void };

export function PostJobForm({ like, onPosted }: PostJobFormProps): ReactElement {
  // One id for the life of the form, so that Publish after a lost reply posts nothing new.
  const [id] = useState(newId);
  const [assigning, setAssigning] = useState(false);
  const atDesk = useHasSidebar();
  const post = useJobAction('post');
  const availability = useAvailabilityCheck();

  const form = useActionForm({
    schema: jobForm,
    defaultValues: startingValues(useNow(), like),
    action: async ({ school, dates, assignee, ...fields }) => {
      if (assignee && !(await availability.mayAssign(assignee, dates))) return;
      const [date = '', ...moreDates] = dates;
      const body = {
        ...fields,
        id,
        schoolId: school.id,
        date,
        moreDates,
        assignTo: assignee?.employeeId,
      };
      onPosted(await post.mutateAsync({ body }));
    },
  });

  return (
    <FormProvider {...form}>
      <Card className="gap-3">
        <SchoolField autoFocus={atDesk && !like} />
        <ClassFields />
        <DatesField />
        <TimesAndNotes onSubmit={form.submit} />
        <AssigneeField assigning={assigning} onChange={setAssigning} />
      </Card>
      {!assigning && <ReachBanner />}
      {Object.keys(form.formState.errors).length > 0 && (
        <Banner tone="danger" message="Check the fields marked above, then publish." />
      )}
      {form.failure && <Banner tone="danger" message={form.failure.message} />}
      <Button label="Publish" busy={form.busy} onPress={form.submit} />
      {availability.dialog}
    </FormProvider>
  );
}

type PostAgainFormProps = Pick<PostJobFormProps, 'onPosted'> & { jobId: string };

export function PostAgainForm({ jobId, onPosted }: PostAgainFormProps): ReactElement {
  return (
    <QueryState query={useJobRecord(jobId)}>
      {(job) => <PostJobForm like={job} onPosted={onPosted} />}
    </QueryState>
  );
}
