-- Rows that version 1.1.0 wrote, from pg_dump --data-only. Its last migration is 0083_faster_import.
-- Every table has a row. Session tokens: director, parent, student, formerParent, secondParent.
INSERT INTO public.abolished_regions VALUES
	('1168010200');
INSERT INTO public.academies VALUES
	('01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 'B10-1001', '2027-01-07', '1001', 'open', '바른수학학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 배움로 12, 3층 (대치동)', NULL, 37.5, 127.06, 'building', '{math}', '{middle}', 40, NULL, '{}', 'office', '2027-01-07', 0, 0, '2027-01-07 07:00:00+00'),
	('00000000-0000-4000-8000-000000000001', 'B10-e8ffc659-0448-4a2e-9291-2662713ceb59', NULL, NULL, 'open', '바른수학학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 삼성로 100', NULL, 37.4994, 127.0605, 'entrance', '{math}', '{}', NULL, NULL, '{}', NULL, NULL, 2, 8, '2027-01-07 07:00:00+00'),
	('850d8395-5360-4aa7-b3b5-c2667b9e6120', 'B10-850d8395-5360-4aa7-b3b5-c2667b9e6120', NULL, NULL, 'open', '취소된학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 삼성로 100', NULL, NULL, NULL, NULL, '{math}', '{}', NULL, NULL, '{}', NULL, NULL, 0, 0, '2027-01-07 09:00:00+00');
INSERT INTO public.users VALUES
	('25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6@example.com', 'director', '박원장', NULL, 'ko', NULL, NULL, NULL, '2027-01-07 07:00:00+00', NULL),
	('f9e4533f-c0dd-47dc-8d37-10080a083173', 'f9e4533f-c0dd-47dc-8d37-10080a083173@example.com', 'parent', '김하늘', NULL, 'ko', NULL, NULL, NULL, '2027-01-07 07:00:00+00', NULL),
	('7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', NULL, 'student', '민준', NULL, 'ko', NULL, NULL, NULL, '2027-01-07 07:00:00+00', NULL),
	('03d216b7-eb36-4e05-b233-fc1fcf8009aa', '03d216b7-eb36-4e05-b233-fc1fcf8009aa@example.com', 'parent', '김하늘', NULL, 'ko', NULL, NULL, NULL, '2027-01-07 08:00:00+00', NULL),
	('ab45a571-d259-4a87-b6e7-22a147cf2ecc', 'ab45a571-d259-4a87-b6e7-22a147cf2ecc@example.com', 'parent', '김하늘', NULL, 'ko', NULL, NULL, NULL, '2027-01-07 09:00:00+00', NULL),
	('a3c2da12-4c8a-4254-86e1-596fbea64281', 'a3c2da12-4c8a-4254-86e1-596fbea64281@example.com', 'director', '박원장', NULL, 'ko', NULL, NULL, NULL, '2027-01-07 09:00:00+00', NULL);
INSERT INTO public.academy_owners VALUES
	('00000000-0000-4000-8000-000000000001', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', '2027-01-07 07:00:00+00');
INSERT INTO public.academy_prices VALUES
	('01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 'math', 'middle', '01a2fb2d-c7f6-7664-bb2f-13b9c7461bf3', 400000, '바른수학학원', '서울특별시/강남구/대치동/'),
	('01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 'math', 'any', '01a2fb2d-c7f6-7664-bb2f-13b9c7461bf3', 400000, '바른수학학원', '서울특별시/강남구/대치동/'),
	('01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 'any', 'middle', '01a2fb2d-c7f6-7664-bb2f-13b9c7461bf3', 400000, '바른수학학원', '서울특별시/강남구/대치동/'),
	('01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 'any', 'any', '01a2fb2d-c7f6-7664-bb2f-13b9c7461bf3', 400000, '바른수학학원', '서울특별시/강남구/대치동/');
INSERT INTO public.area_averages VALUES
	('서울특별시/강남구/', 'any', 'any', 'sigungu', DEFAULT, 1, 400000),
	('서울특별시/강남구/대치동/', 'any', 'any', 'dong', DEFAULT, 1, 400000),
	('서울특별시/강남구/', 'any', 'middle', 'sigungu', DEFAULT, 1, 400000),
	('서울특별시/강남구/대치동/', 'any', 'middle', 'dong', DEFAULT, 1, 400000),
	('서울특별시/강남구/', 'math', 'any', 'sigungu', DEFAULT, 1, 400000),
	('서울특별시/강남구/대치동/', 'math', 'any', 'dong', DEFAULT, 1, 400000),
	('서울특별시/강남구/', 'math', 'middle', 'sigungu', DEFAULT, 1, 400000),
	('서울특별시/강남구/대치동/', 'math', 'middle', 'dong', DEFAULT, 1, 400000);
INSERT INTO public.area_counts VALUES
	('', 'middle', 4, 1, 1),
	('서울특별시/', 'middle', 4, 1, 1),
	('서울특별시/강남구/', 'middle', 4, 1, 1),
	('서울특별시/강남구/대치동/', 'middle', 4, 1, 1),
	('', 'any', 4, 3, 2),
	('', 'unknown', 4, 2, 1),
	('서울특별시/', 'any', 4, 3, 2),
	('서울특별시/', 'unknown', 4, 2, 1),
	('서울특별시/강남구/', 'any', 4, 3, 2),
	('서울특별시/강남구/', 'unknown', 4, 2, 1),
	('서울특별시/강남구/대치동/', 'any', 4, 3, 2),
	('서울특별시/강남구/대치동/', 'unknown', 4, 2, 1);
INSERT INTO public.areas VALUES
	('서울특별시/강남구/대치동/', 'dong', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 3, 2, 74.99940001964569, 254.12050002813339, 37.4997, 127.06025, DEFAULT, '{"south" : 37.4917, "west" : 127.05225, "north" : 37.5077, "east" : 127.06825}'),
	('서울특별시/', 'sido', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 3, 2, 74.99940001964569, 254.12050002813339, 37.4997, 127.06025, DEFAULT, '{"south" : 37.4917, "west" : 127.05225, "north" : 37.5077, "east" : 127.06825}'),
	('서울특별시/강남구/', 'sigungu', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 3, 2, 74.99940001964569, 254.12050002813339, 37.4997, 127.06025, DEFAULT, '{"south" : 37.4917, "west" : 127.05225, "north" : 37.5077, "east" : 127.06825}');
INSERT INTO public.assessments VALUES
	('866d3704-43e2-42de-ba6d-25fe1396b51d', '00000000-0000-4000-8000-000000000001', '단원 평가', 'math', '2026-12-14', 100);
INSERT INTO public.children VALUES
	('61bc39de-8160-4e6f-b977-30739ef31366', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '민준', 'middle1', '7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', '2027-01-07 07:00:00+00', NULL),
	('2daba3a9-a5cf-4016-b53e-3d843fc2cc7a', '03d216b7-eb36-4e05-b233-fc1fcf8009aa', '민준', 'middle1', NULL, '2027-01-07 08:00:00+00', NULL),
	('b13633aa-022f-4883-bf6c-ada422bfa92e', 'ab45a571-d259-4a87-b6e7-22a147cf2ecc', '민준', 'middle1', NULL, '2027-01-07 09:00:00+00', NULL);
INSERT INTO public.roster_entries VALUES
	('f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '00000000-0000-4000-8000-000000000001', '김민준', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-02-01', '2027-01-07 07:00:00+00', '61bc39de-8160-4e6f-b977-30739ef31366', '61bc39de-8160-4e6f-b977-30739ef31366', '2027-01-07 07:00:00+00', '-infinity', '2027-01-07 07:00:00+00'),
	('22b56d74-bc86-44b3-b5b4-3cee9dd09ee3', '00000000-0000-4000-8000-000000000001', '박초대', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-01-01', NULL, NULL, NULL, NULL, '-infinity', '2027-01-07 07:00:00+00'),
	('7ba2ae38-1a9b-4c0d-80f3-db1d25d51b0d', '00000000-0000-4000-8000-000000000001', '이재연결', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-01-01', NULL, 'b13633aa-022f-4883-bf6c-ada422bfa92e', 'b13633aa-022f-4883-bf6c-ada422bfa92e', '2027-01-07 09:00:00+00', '2027-01-07 09:00:00+00', '2027-01-07 07:00:00+00');
INSERT INTO public.attendance_events VALUES
	('12669b5d-7139-4743-b7a2-273376a27d02', '00000000-0000-4000-8000-000000000001', 'f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', 'in', '2027-01-07 07:00:00+00', DEFAULT, 0, true, false);
INSERT INTO public.blocks VALUES
	('491b1971-2b0f-4f7f-9eed-84f6e36f4ab6', '03d216b7-eb36-4e05-b233-fc1fcf8009aa', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '2027-01-07 09:00:00+00');
INSERT INTO public.building_positions VALUES
	('서울특별시', '강남구|배움로|12', 37.5, 127.06, '2027-01-07');
INSERT INTO public.capacity_counts VALUES
	('', 4, 4, 40, 1),
	('서울특별시/', 4, 4, 40, 1),
	('서울특별시/강남구/', 4, 4, 40, 1),
	('', 4, 0, 0, 2),
	('서울특별시/', 4, 0, 0, 2),
	('서울특별시/강남구/', 4, 0, 0, 2);
INSERT INTO public.classes VALUES
	('87f211a5-6d16-44bd-8d6e-f34e7fd30c6e', '00000000-0000-4000-8000-000000000001', '중1 정규반');
INSERT INTO public.closure_days VALUES
	('00000000-0000-4000-8000-000000000001', '2027-01-14');
INSERT INTO public.comparisons VALUES
	('f9e4533f-c0dd-47dc-8d37-10080a083173', '[]');
INSERT INTO public.courses VALUES
	('01a2fb2d-c7f6-7664-bb2f-13b9c7461bf3', '01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 0, '중등수학', '{math}', '{middle}', 400000, 1200, false, '[]', DEFAULT, true);
INSERT INTO public.directory_records VALUES
	('B10', '1001', '{"name": "바른수학학원", "type": "학원", "realm": "입시.검정 및 보습", "address": "서울특별시 강남구 배움로 12", "capacity": "40", "category": "보습", "tuitionText": "중등수학:300000", "addressDetail": ", 3층 (대치동)", "tuitionDisclosure": "Y"}', '2027-01-07', '{}', '2027-01-07', false);
INSERT INTO public.directory_refreshes VALUES
	('B10', '2027-01-07');
INSERT INTO public.enrollments VALUES
	('461e7f80-142f-4a63-80a8-858cf958a103', '61bc39de-8160-4e6f-b977-30739ef31366', NULL, '바른수학학원', 'math', '2026-12', NULL, '[{"label": "수강료", "amountKRW": 250000, "isDiscount": false, "recurrence": "monthly"}]', '2027-01-07 09:00:00+00');
INSERT INTO public.entrance_codes VALUES
	('00000000-0000-4000-8000-000000000001', '03578619-df29-45ad-b8c6-bae0a44aaf83', '2027-01-07 07:00:00+00');
INSERT INTO public.excused_absences VALUES
	('f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '2027-01-21');
INSERT INTO public.favorites VALUES
	('f9e4533f-c0dd-47dc-8d37-10080a083173', '00000000-0000-4000-8000-000000000001', '2027-01-07 09:00:00+00');
INSERT INTO public.fee_changes VALUES
	('461e7f80-142f-4a63-80a8-858cf958a103', '2027-01', '[{"label": "수강료", "amountKRW": 280000, "isDiscount": false, "recurrence": "monthly"}]');
INSERT INTO public.grades VALUES
	('e4f2b8d0-31de-416f-baa5-9c5b2a081739', '00000000-0000-4000-8000-000000000001', '866d3704-43e2-42de-ba6d-25fe1396b51d', 'f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', 87.00, 100, '');
INSERT INTO public.guardian_consents VALUES
	('73d9e7cc-f9d2-4a59-9f00-13e8234eaf8e', '61bc39de-8160-4e6f-b977-30739ef31366', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '{personalData,location}', '2027-01-08', 'inAppCheckbox', '2027-01-07 09:00:00+00', NULL);
INSERT INTO public.guardians VALUES
	('61bc39de-8160-4e6f-b977-30739ef31366', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '2027-01-07 07:00:00+00'),
	('2daba3a9-a5cf-4016-b53e-3d843fc2cc7a', '03d216b7-eb36-4e05-b233-fc1fcf8009aa', '2027-01-07 08:00:00+00'),
	('b13633aa-022f-4883-bf6c-ada422bfa92e', 'ab45a571-d259-4a87-b6e7-22a147cf2ecc', '2027-01-07 09:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('f9e4533f-c0dd-47dc-8d37-10080a083173', '8dd5e9e2-bf1c-4a34-af5a-50d8b6762807', 'updateNotificationSetting', NULL, '2027-01-07 07:00:00+00');
INSERT INTO public.notices VALUES
	('f8f1e246-e27a-4f9e-bfe9-9639b3d5e4ea', '00000000-0000-4000-8000-000000000001', '겨울 특강 안내', '다음 주 월요일에 시작해요.', '2027-01-07 07:00:00+00'),
	('cb9b0eba-d31a-459d-960d-1a4af888a206', '00000000-0000-4000-8000-000000000001', '이전 가족 공지', '다음 주 월요일에 시작해요.', '2027-01-07 08:00:00+00'),
	('b8ba359c-0b33-48f3-bb5d-737ac812a6bf', '00000000-0000-4000-8000-000000000001', '다음 가족 공지', '다음 주 월요일에 시작해요.', '2027-01-07 09:00:00+00');
INSERT INTO public.reports VALUES
	('576195c6-9d9d-4f95-805d-ebec4edf7116', '00000000-0000-4000-8000-000000000001', 'f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '2026-12', 'ko', '{"subjects": [{"change": null, "average": 87, "subject": "math", "scoreCount": 1}], "attendance": {"absentCount": 0, "ratePercent": null, "attendedCount": 0, "scheduledCount": 0, "extraVisitCount": 0}}', '{}', '안녕하세요. 바른수학학원에서 김민준 학생의 12월 학습 소식을 전해 드려요.
이 기간에는 출석을 집계한 수업이 없었어요.
수학은 한 차례 평가에서 87점을 받았어요. 점수는 100점 만점 기준이에요.
이번 결과를 바탕으로 앞으로의 변화를 살펴볼게요.
궁금한 점은 언제든 학원으로 문의해 주세요. 감사합니다.', 1, false, false, false, 'sent', false);
INSERT INTO public.inbox_items VALUES
	('69aaa925-6469-4df7-a4d4-18853bf88969', 'f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', 'f8f1e246-e27a-4f9e-bfe9-9639b3d5e4ea', NULL, NULL, DEFAULT, '2027-01-07 07:00:00+00'),
	('daa30e9a-2f0d-4e93-b62b-27ebea89d11b', 'f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', NULL, 'e4f2b8d0-31de-416f-baa5-9c5b2a081739', NULL, DEFAULT, '2027-01-07 07:00:00+00'),
	('08905de3-b49f-4a3f-9138-14b66e226fc0', 'f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', NULL, NULL, '576195c6-9d9d-4f95-805d-ebec4edf7116', DEFAULT, '2027-01-07 07:00:00+00'),
	('17f13e5f-c64f-455b-a1a8-3b6a002d4c55', '7ba2ae38-1a9b-4c0d-80f3-db1d25d51b0d', 'cb9b0eba-d31a-459d-960d-1a4af888a206', NULL, NULL, DEFAULT, '2027-01-07 08:00:00+00'),
	('8c0fb6f3-7895-4009-97b0-0af649c0de30', '7ba2ae38-1a9b-4c0d-80f3-db1d25d51b0d', 'b8ba359c-0b33-48f3-bb5d-737ac812a6bf', NULL, NULL, DEFAULT, '2027-01-07 09:00:00+00');
INSERT INTO public.inbox_reads VALUES
	('f9e4533f-c0dd-47dc-8d37-10080a083173', '69aaa925-6469-4df7-a4d4-18853bf88969');
INSERT INTO public.inquiries VALUES
	('ece3f176-da68-4b60-a2ba-4aad72290c4d', '00000000-0000-4000-8000-000000000001', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '하린 어머님', '01000000351', 'middle2', '내신 대비반이 있는지 궁금합니다.', 'new', '', false, '2027-01-07 09:00:00+00', '2027-01-07 09:00:00+00');
INSERT INTO public.instructors VALUES
	('8f786cac-f544-4ac0-bdbd-9f10151d8086', '00000000-0000-4000-8000-000000000001', 0, '김서연', '수학');
INSERT INTO public.invoices VALUES
	('f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '2027-01-01', '2027-01-05', 300000, 'paid', '2027-01-07 07:00:00+00');
INSERT INTO public.link_codes VALUES
	('61bc39de-8160-4e6f-b977-30739ef31366', 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'pairing', '\x4b5705070493f74ffe90e14b481cfc49ead619a37f35301b4a84e069843db847', '2027-01-07 09:10:00+00');
INSERT INTO public.location_consents VALUES
	('d881e1e0-0dfa-435e-aeec-3b7ec9578680', '61bc39de-8160-4e6f-b977-30739ef31366', '7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', '2027-01-08', 'inAppButton', '2027-01-07 09:00:00+00', NULL);
INSERT INTO public.location_shares VALUES
	('18bbf9bc-80cb-49a1-ab4d-20c0c7276eb0', '61bc39de-8160-4e6f-b977-30739ef31366', 'd881e1e0-0dfa-435e-aeec-3b7ec9578680', '2027-01-07 09:00:00+00', '2027-01-07 11:00:00+00', NULL);
INSERT INTO public.location_views VALUES
	('18bbf9bc-80cb-49a1-ab4d-20c0c7276eb0', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '2027-01-07 09:00:00+00', '2027-01-07 09:00:00+00');
INSERT INTO public.name_token_counts VALUES
	('ㄹ', 2),
	('ㄹㅅ', 2),
	('ㄹㅅㅎ', 2),
	('ㅂ', 2),
	('ㅂㄹ', 2),
	('ㅂㄹㅅ', 2),
	('ㅅㅎ', 2),
	('ㅅㅎㅎ', 2),
	('ㅎㅎ', 2),
	('ㅎㅎㅇ', 2),
	('른', 2),
	('른수', 2),
	('바', 2),
	('바른', 2),
	('수', 2),
	('수학', 2),
	('학학', 2),
	('ㄷ', 1),
	('ㄷㅎ', 1),
	('ㄷㅎㅇ', 1),
	('ㅅ', 3),
	('ㅅㄷ', 1),
	('ㅅㄷㅎ', 1),
	('ㅇ', 3),
	('ㅊ', 1),
	('ㅊㅅ', 1),
	('ㅊㅅㄷ', 1),
	('ㅎ', 3),
	('ㅎㅇ', 3),
	('된', 1),
	('된학', 1),
	('소', 1),
	('소된', 1),
	('원', 3),
	('취', 1),
	('취소', 1),
	('학', 3),
	('학원', 3);
INSERT INTO public.not_arrived_alerts VALUES
	('f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '2027-01-07 07:00:00+00');
INSERT INTO public.notification_settings VALUES
	('f9e4533f-c0dd-47dc-8d37-10080a083173', 'notArrived', true);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	(1, 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'attendance', '등원 알림', '민준 학생이 오후 4:00에 바른수학학원에 도착했어요.', '61bc39de-8160-4e6f-b977-30739ef31366', '00000000-0000-4000-8000-000000000001', NULL, NULL, 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, '{}', false, '2027-01-07 07:00:00+00'),
	(2, 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'paymentReminder', '바른수학학원 납부 안내', '안녕하세요. 김민준 학생의 학원비를 안내드립니다.
1월 학원비 300,000원 (납부일 1월 5일)
이미 납부하셨다면 너그러이 양해 부탁드립니다. 늘 감사합니다.', '61bc39de-8160-4e6f-b977-30739ef31366', '00000000-0000-4000-8000-000000000001', NULL, NULL, 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, '{}', false, '2027-01-07 07:00:00+00'),
	(4, '7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', 'notice', '바른수학학원 공지 · 민준', '겨울 특강 안내', '61bc39de-8160-4e6f-b977-30739ef31366', '00000000-0000-4000-8000-000000000001', '69aaa925-6469-4df7-a4d4-18853bf88969', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', NULL, NULL, '{}', false, '2027-01-07 07:00:00+00'),
	(5, 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'grade', '새 학습 결과', '바른수학학원에서 민준 학생의 학습 결과를 보냈어요.', '61bc39de-8160-4e6f-b977-30739ef31366', '00000000-0000-4000-8000-000000000001', 'daa30e9a-2f0d-4e93-b62b-27ebea89d11b', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, '{}', false, '2027-01-07 07:00:00+00'),
	(6, 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'report', '학습 리포트 도착', '바른수학학원에서 민준 학생의 학습 리포트를 보냈어요.', '61bc39de-8160-4e6f-b977-30739ef31366', '00000000-0000-4000-8000-000000000001', '08905de3-b49f-4a3f-9138-14b66e226fc0', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, '{}', false, '2027-01-07 07:00:00+00'),
	(3, 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'notice', '바른수학학원 공지 · 민준', '겨울 특강 안내', '61bc39de-8160-4e6f-b977-30739ef31366', '00000000-0000-4000-8000-000000000001', '69aaa925-6469-4df7-a4d4-18853bf88969', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, '{}', true, '2027-01-07 07:00:00+00'),
	(7, '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'rosterLinkChange', '보호자가 연결됐어요', '이재연결 학생의 보호자가 초대를 수락했어요.', NULL, '00000000-0000-4000-8000-000000000001', '7ba2ae38-1a9b-4c0d-80f3-db1d25d51b0d', NULL, NULL, '00000000-0000-4000-8000-000000000001', '{}', false, '2027-01-07 08:00:00+00'),
	(9, '03d216b7-eb36-4e05-b233-fc1fcf8009aa', 'rosterLinkChange', '학원 연결이 해제됐어요', '바른수학학원에서 연결을 해제했어요. 이 학원의 등·하원 알림과 소식은 더 오지 않아요.', '2daba3a9-a5cf-4016-b53e-3d843fc2cc7a', NULL, NULL, NULL, '03d216b7-eb36-4e05-b233-fc1fcf8009aa', NULL, '{}', false, '2027-01-07 09:00:00+00'),
	(10, '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'rosterLinkChange', '보호자가 연결됐어요', '이재연결 학생의 보호자가 초대를 수락했어요.', NULL, '00000000-0000-4000-8000-000000000001', '7ba2ae38-1a9b-4c0d-80f3-db1d25d51b0d', NULL, NULL, '00000000-0000-4000-8000-000000000001', '{}', false, '2027-01-07 09:00:00+00'),
	(11, 'ab45a571-d259-4a87-b6e7-22a147cf2ecc', 'notice', '바른수학학원 공지 · 민준', '다음 가족 공지', 'b13633aa-022f-4883-bf6c-ada422bfa92e', '00000000-0000-4000-8000-000000000001', '8c0fb6f3-7895-4009-97b0-0af649c0de30', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'ab45a571-d259-4a87-b6e7-22a147cf2ecc', NULL, '{}', false, '2027-01-07 09:00:00+00'),
	(12, '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', 'inquiry', '새 상담 문의', '하린 어머님이 상담을 신청했어요.', NULL, '00000000-0000-4000-8000-000000000001', 'ece3f176-da68-4b60-a2ba-4aad72290c4d', 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, '00000000-0000-4000-8000-000000000001', '{}', false, '2027-01-07 09:00:00+00'),
	(13, 'f9e4533f-c0dd-47dc-8d37-10080a083173', 'reply', '바른수학학원', '내 글에 답글이 달렸어요.', NULL, '00000000-0000-4000-8000-000000000001', '3b96e2b3-f1f7-441d-9f1c-30792c4ecea9', NULL, NULL, NULL, '{}', false, '2027-01-07 09:00:00+00');
INSERT INTO public.post_counts VALUES
	('00000000-0000-4000-8000-000000000001', '{0,0,1,0,1}', 0);
INSERT INTO public.posts VALUES
	('3b96e2b3-f1f7-441d-9f1c-30792c4ecea9', '00000000-0000-4000-8000-000000000001', 'review', NULL, 'f9e4533f-c0dd-47dc-8d37-10080a083173', NULL, 3, '꼼꼼하게 봐 주세요.', '2027-01-07 09:00:00+00', NULL, NULL),
	('8807b54f-1a9c-4f79-8c0d-556abaadd621', '00000000-0000-4000-8000-000000000001', 'review', NULL, '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', NULL, 5, '꼼꼼하게 봐 주세요.', '2027-01-07 09:00:00+00', NULL, NULL),
	('81e9d86d-1f60-4215-9275-63abdee461e1', '00000000-0000-4000-8000-000000000001', 'reply', '3b96e2b3-f1f7-441d-9f1c-30792c4ecea9', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', '00000000-0000-4000-8000-000000000001', NULL, '감사합니다.', '2027-01-07 09:00:00+00', NULL, NULL);
INSERT INTO public.post_reports VALUES
	('3b96e2b3-f1f7-441d-9f1c-30792c4ecea9', '03d216b7-eb36-4e05-b233-fc1fcf8009aa', 'abuse', '2027-01-07 09:00:00+00', NULL);
INSERT INTO public.price_counts VALUES
	('', 'any', 'any', false, 300000, 0),
	('', 'any', 'any', false, 400000, 1),
	('', 'any', 'middle', false, 300000, 0),
	('', 'any', 'middle', false, 400000, 1),
	('', 'math', 'any', false, 300000, 0),
	('', 'math', 'any', false, 400000, 1),
	('', 'math', 'middle', false, 300000, 0),
	('', 'math', 'middle', false, 400000, 1),
	('서울특별시/', 'any', 'any', false, 300000, 0),
	('서울특별시/', 'any', 'any', false, 400000, 1),
	('서울특별시/', 'any', 'middle', false, 300000, 0),
	('서울특별시/', 'any', 'middle', false, 400000, 1),
	('서울특별시/', 'math', 'any', false, 300000, 0),
	('서울특별시/', 'math', 'any', false, 400000, 1),
	('서울특별시/', 'math', 'middle', false, 300000, 0),
	('서울특별시/', 'math', 'middle', false, 400000, 1),
	('서울특별시/강남구/', 'any', 'any', false, 300000, 0),
	('서울특별시/강남구/', 'any', 'any', false, 400000, 1),
	('서울특별시/강남구/', 'any', 'middle', false, 300000, 0),
	('서울특별시/강남구/', 'any', 'middle', false, 400000, 1),
	('서울특별시/강남구/', 'math', 'any', false, 300000, 0),
	('서울특별시/강남구/', 'math', 'any', false, 400000, 1),
	('서울특별시/강남구/', 'math', 'middle', false, 300000, 0),
	('서울특별시/강남구/', 'math', 'middle', false, 400000, 1);
INSERT INTO public.sessions VALUES
	('0095bd73-d271-442c-af66-9f5c4de3a11e', 'a3c2da12-4c8a-4254-86e1-596fbea64281', '\xe0103623c5fe112a0e060588e012872f18f1a40485f5f0fc9c682e267a5ffeee', NULL, '2027-01-07 09:00:00+00', '2027-07-06 09:00:00+00'),
	('d55a9aa0-7b09-48b7-9af3-af345f94a1b7', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', '\xef7d74898c22a4bf0be437d30987bc945310dcdf1ddb48a6bce085f376b302ae', NULL, '2027-01-07 07:00:00+00', '2027-07-06 07:00:00+00'),
	('744faaef-ba30-4716-81f9-04e28fea39a6', 'f9e4533f-c0dd-47dc-8d37-10080a083173', '\xe47125968b3b71049fbc4802d1e40a71ea1359decfabacf70b34588037d4ff0c', NULL, '2027-01-07 07:00:00+00', '2027-07-06 07:00:00+00'),
	('5562558c-4a21-4cc3-860d-15e85c281fd5', '7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', '\x264c8c381bf16c982a4e59b0dd4c6f7808c51a05f64c35db42cc78a2a72875bb', NULL, '2027-01-07 07:00:00+00', '2027-07-06 07:00:00+00'),
	('519e4b0d-977f-4d73-8159-f88385ef52ca', '03d216b7-eb36-4e05-b233-fc1fcf8009aa', '\xb4f880471969ea743795bddb530b9c2848adc40f8f841ace312bfe3eec51c1df', NULL, '2027-01-07 08:00:00+00', '2027-07-06 08:00:00+00'),
	('b66635f6-9b38-4a00-8ee4-1607998be16c', 'ab45a571-d259-4a87-b6e7-22a147cf2ecc', '\xa9c74ceca5aab96a373c65087f6d8490625675b50a9aee7e4ba7b665c8fbdcd8', NULL, '2027-01-07 09:00:00+00', '2027-07-06 09:00:00+00');
INSERT INTO public.push_tokens VALUES
	('744faaef-ba30-4716-81f9-04e28fea39a6', 'android', 'parent-phone', NULL, '2027-01-07 09:00:00+00');
INSERT INTO public.regions VALUES
	('1168010600', '서울특별시', '강남구', '대치동', NULL, NULL);
INSERT INTO public.revoked_listings VALUES
	('850d8395-5360-4aa7-b3b5-c2667b9e6120');
INSERT INTO public.roster_classes VALUES
	('f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '87f211a5-6d16-44bd-8d6e-f34e7fd30c6e');
INSERT INTO public.roster_invite_codes VALUES
	('22b56d74-bc86-44b3-b5b4-3cee9dd09ee3', '\xdf9ed65ee966d92678312e9b0d72dd3c8be9ebe6f694322bae36fc7e431e1572', '2027-01-14 07:00:00+00');
INSERT INTO public.scan_positions VALUES
	('12669b5d-7139-4743-b7a2-273376a27d02', '7adc1a9e-be8e-40e6-b26f-3bd9bd5f18fc', '61bc39de-8160-4e6f-b977-30739ef31366', 37.4994, 127.0605, '2027-01-07 07:00:00+00');
INSERT INTO public.search_entries VALUES
	('01a2fb2d-c7f6-78c3-99f2-664bded9c1ba', 4, 4, 40, NULL, 37.5, 127.06, DEFAULT, '{"any/any": 400000, "math/any": 400000, "any/middle": 400000, "math/middle": 400000}', '바른수학학원', 'ㅂㄹㅅㅎㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{바른,른수,수학,학학,학원,ㅂㄹ,ㄹㅅ,ㅅㅎ,ㅎㅎ,ㅎㅇ,ㅂㄹㅅ,ㄹㅅㅎ,ㅅㅎㅎ,ㅎㅎㅇ}'),
	('00000000-0000-4000-8000-000000000001', 4, NULL, NULL, -4.000000000002, 37.4994, 127.0605, DEFAULT, NULL, '바른수학학원', 'ㅂㄹㅅㅎㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{바른,른수,수학,학학,학원,ㅂㄹ,ㄹㅅ,ㅅㅎ,ㅎㅎ,ㅎㅇ,ㅂㄹㅅ,ㄹㅅㅎ,ㅅㅎㅎ,ㅎㅎㅇ}'),
	('850d8395-5360-4aa7-b3b5-c2667b9e6120', 4, NULL, NULL, NULL, NULL, NULL, DEFAULT, NULL, '취소된학원', 'ㅊㅅㄷㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{취소,소된,된학,학원,ㅊㅅ,ㅅㄷ,ㄷㅎ,ㅎㅇ,ㅊㅅㄷ,ㅅㄷㅎ,ㄷㅎㅇ}');
INSERT INTO public.shared_positions VALUES
	('18bbf9bc-80cb-49a1-ab4d-20c0c7276eb0', '5562558c-4a21-4cc3-860d-15e85c281fd5', 37.498765, 127.061234, 12, '2027-01-07 09:00:00+00');
INSERT INTO public.sign_in_codes VALUES
	('\x70d1fd2459a89d6ae86c206770a5ce5b938f3a75f6dc63e469078268c3970868', '\x0f7dae36ce47730ac353b89ea21079122c1eddf6e0e0579f68b63bf9131735e2', 0, '2027-01-07 09:10:00+00');
INSERT INTO public.throttles VALUES
	('\x0be65cbfded54ba8d96af49f4c1b5dd785c710916d89acdbb281e961c794b7e9', 1, '2027-01-07 08:10:00+00'),
	('\xfc5b343e3b398a1fcb5052298ab070818a4f297b866656fc6ad58edf5b86ac06', 1, '2027-01-07 09:10:00+00'),
	('\xe0a040fafd72fe8a59f71b0e3a9c4a7ea84b1ef1db271e5f93bc6b1df1002418', 1, '2027-01-07 09:15:00+00'),
	('\x1f74101e700e690a3e84d4bc626161fcdad4a295c5c9a3d939e27d94f5103c02', 1, '2027-01-07 09:15:00+00'),
	('\xf7f38f01034d70911f4a9bc0c658ebb182e8f6e74b3792ae3823205b930bce35', 1, '2027-01-08 09:00:00+00'),
	('\x33df35c45f09537299f1ae0dbd377d85817d0bfc9530ad62817f2a8ea56938bb', 1, '2027-01-07 10:00:00+00');
INSERT INTO public.timetable_slots VALUES
	('fa70d847-18a0-4cad-888a-059eeffcd524', '87f211a5-6d16-44bd-8d6e-f34e7fd30c6e', 4, '16:00:00', '18:00:00');
INSERT INTO public.tuition_schedules VALUES
	('서울특별시', '바른수학학원|배움로|12', '[{"name": "중등수학", "extras": [], "feeKRW": 400000, "minutes": 1200, "category": "", "periodDays": 0, "periodMonths": 1}]', '2027-01-07');
INSERT INTO public.verifications VALUES
	('8de4a4aa-5e34-4118-9638-dc87f982499c', '25bbbb63-8b72-4ff9-8545-4d10fe3dd6e6', '00000000-0000-4000-8000-000000000001', NULL, '9999100014', '김예시', '2019-03-04', 'verified', NULL, NULL, '2027-01-07 07:00:00+00', '2027-01-07 07:00:00+00');
INSERT INTO public.weekly_schedules VALUES
	('f3e2ff77-3eaf-4dbf-a32b-37951d4530b7', '2026-01-01', '{4}');
INSERT INTO public.worker_pool_heartbeats VALUES
	('pool-1', '2027-01-09 16:00:12.113549+00');
SELECT pg_catalog.setval('public.notifications_id_seq', 13, true);
