-- Rows that version 1.0.0 wrote, from pg_dump --data-only. Its last migration is 0070_posts.
INSERT INTO public.academies VALUES
	('bfc13044-7def-4f7a-aeba-d4bc7050515c', 'B10-bfc13044-7def-4f7a-aeba-d4bc7050515c', NULL, NULL, 'open', '다른수학학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 삼성로 100', NULL, NULL, NULL, NULL, '{math}', '{}', NULL, NULL, '{}', NULL, NULL, 0, 0, '2027-01-08 07:00:00+00'),
	('e570b768-bba2-46dc-84d3-90b1fa7df12d', 'B10-e570b768-bba2-46dc-84d3-90b1fa7df12d', NULL, NULL, 'open', '출결수학학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 삼성로 100', NULL, 37.4994, 127.0605, 'entrance', '{math}', '{}', NULL, NULL, '{}', NULL, NULL, 0, 0, '2027-01-08 07:00:00+00'),
	('37d242e6-890e-4e4e-9217-aad1408070bc', 'B10-37d242e6-890e-4e4e-9217-aad1408070bc', NULL, NULL, 'open', '바른수학학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 삼성로 100', '01000009031', NULL, NULL, NULL, '{math}', '{}', NULL, '탈퇴한 원장의 학원 소개', '{introduction,phone}', NULL, NULL, 2, 10, '2027-01-08 07:00:00+00'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 'B10-7f89b25e-c346-4164-9115-185df9677bd0', NULL, NULL, 'open', '가람 English 영수학원', 'academy', '서울특별시', '강남구', '대치동', '서울특별시 강남구 삼성로 100', NULL, 37.4995, 127.0611, 'building', '{math,english}', '{}', 40, NULL, '{}', 'neis', NULL, 0, 0, '2027-01-08 07:00:00+00'),
	('396db870-7524-4432-ad85-07af309d4fab', 'B10-396db870-7524-4432-ad85-07af309d4fab', NULL, NULL, 'open', '소리피아노', 'academy', '경기도', '파주시', NULL, '경기도 파주시 배움로 12', NULL, NULL, NULL, NULL, '{music}', '{}', 8, NULL, '{}', 'neis', NULL, 0, 0, '2027-01-08 07:00:00+00');
INSERT INTO public.users VALUES
	('014faaa8-4b26-4c5d-a869-551777b7b773', '014faaa8-4b26-4c5d-a869-551777b7b773@example.com', 'parent', '김하늘', NULL, 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('07664836-9f0d-4c9d-8750-7ff90e63a556', NULL, 'student', '민준', NULL, 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('1d7c3a98-0269-4045-9bba-138f36cf9171', '1d7c3a98-0269-4045-9bba-138f36cf9171@example.com', 'director', '박원장', NULL, 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a@example.com', 'parent', '탈퇴 학부모', '01000009001', 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('68405b68-23b7-464c-b62a-2bc8af21c855', NULL, 'student', '탈퇴 학생', '01000009002', 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('8925e70b-6a65-44a8-a041-e5d575a5c5a4', '8925e70b-6a65-44a8-a041-e5d575a5c5a4@example.com', 'director', '탈퇴 원장', '01000009003', 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('a5cf9f6a-de8c-4286-81a9-c147280f5335', 'a5cf9f6a-de8c-4286-81a9-c147280f5335@example.com', 'director', '박원장', NULL, 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('a49480c4-f9af-469e-969d-0d1687c52a72', 'a49480c4-f9af-469e-969d-0d1687c52a72@example.com', 'parent', '김하늘', NULL, 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL),
	('f351ff49-aba8-4a1f-9f24-932f28e1e1ef', 'f351ff49-aba8-4a1f-9f24-932f28e1e1ef@example.com', 'parent', '김하늘', NULL, 'ko', NULL, NULL, NULL, '2027-01-08 07:00:00+00', NULL);
INSERT INTO public.academy_owners VALUES
	('bfc13044-7def-4f7a-aeba-d4bc7050515c', '1d7c3a98-0269-4045-9bba-138f36cf9171', '2027-01-08 07:00:00+00'),
	('37d242e6-890e-4e4e-9217-aad1408070bc', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', '2027-01-08 07:00:00+00'),
	('e570b768-bba2-46dc-84d3-90b1fa7df12d', 'a5cf9f6a-de8c-4286-81a9-c147280f5335', '2027-01-08 07:00:00+00');
INSERT INTO public.academy_prices VALUES
	('7f89b25e-c346-4164-9115-185df9677bd0', 'any', 'any', 'b8463be8-e208-449b-b3ec-99f15705fd25', 250000, '가람english영수학원', '서울특별시/강남구/대치동/'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 'any', 'middle', 'b8463be8-e208-449b-b3ec-99f15705fd25', 250000, '가람english영수학원', '서울특별시/강남구/대치동/'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 'english', 'any', '4d465f00-ae6a-4928-9f0b-992cb97835a1', 300000, '가람english영수학원', '서울특별시/강남구/대치동/'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 'english', 'middle', '4d465f00-ae6a-4928-9f0b-992cb97835a1', 300000, '가람english영수학원', '서울특별시/강남구/대치동/'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 'math', 'any', 'b8463be8-e208-449b-b3ec-99f15705fd25', 250000, '가람english영수학원', '서울특별시/강남구/대치동/'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 'math', 'middle', 'b8463be8-e208-449b-b3ec-99f15705fd25', 250000, '가람english영수학원', '서울특별시/강남구/대치동/'),
	('396db870-7524-4432-ad85-07af309d4fab', 'any', 'any', '763e19d7-b39d-4de0-88d9-83acaafc990f', 150000, '소리피아노', '경기도/파주시//'),
	('396db870-7524-4432-ad85-07af309d4fab', 'any', 'unknown', '763e19d7-b39d-4de0-88d9-83acaafc990f', 150000, '소리피아노', '경기도/파주시//'),
	('396db870-7524-4432-ad85-07af309d4fab', 'music', 'any', '763e19d7-b39d-4de0-88d9-83acaafc990f', 150000, '소리피아노', '경기도/파주시//'),
	('396db870-7524-4432-ad85-07af309d4fab', 'music', 'unknown', '763e19d7-b39d-4de0-88d9-83acaafc990f', 150000, '소리피아노', '경기도/파주시//');
INSERT INTO public.area_averages VALUES
	('서울특별시/강남구/', 'any', 'any', 'sigungu', DEFAULT, 1, 250000),
	('서울특별시/강남구/대치동/', 'any', 'any', 'dong', DEFAULT, 1, 250000),
	('서울특별시/강남구/', 'any', 'middle', 'sigungu', DEFAULT, 1, 250000),
	('서울특별시/강남구/대치동/', 'any', 'middle', 'dong', DEFAULT, 1, 250000),
	('서울특별시/강남구/', 'english', 'any', 'sigungu', DEFAULT, 1, 300000),
	('서울특별시/강남구/대치동/', 'english', 'any', 'dong', DEFAULT, 1, 300000),
	('서울특별시/강남구/', 'english', 'middle', 'sigungu', DEFAULT, 1, 300000),
	('서울특별시/강남구/대치동/', 'english', 'middle', 'dong', DEFAULT, 1, 300000),
	('서울특별시/강남구/', 'math', 'any', 'sigungu', DEFAULT, 1, 250000),
	('서울특별시/강남구/대치동/', 'math', 'any', 'dong', DEFAULT, 1, 250000),
	('서울특별시/강남구/', 'math', 'middle', 'sigungu', DEFAULT, 1, 250000),
	('서울특별시/강남구/대치동/', 'math', 'middle', 'dong', DEFAULT, 1, 250000),
	('경기도/파주시/', 'any', 'any', 'sigungu', DEFAULT, 1, 150000),
	('경기도/파주시//', 'any', 'any', 'dong', DEFAULT, 1, 150000),
	('경기도/파주시/', 'music', 'any', 'sigungu', DEFAULT, 1, 150000),
	('경기도/파주시//', 'music', 'any', 'dong', DEFAULT, 1, 150000);
INSERT INTO public.area_counts VALUES
	('', 'any', 4, 3, 1),
	('', 'unknown', 4, 3, 1),
	('서울특별시/', 'any', 4, 3, 1),
	('서울특별시/', 'unknown', 4, 3, 1),
	('서울특별시/강남구/', 'any', 4, 3, 1),
	('서울특별시/강남구/', 'unknown', 4, 3, 1),
	('서울특별시/강남구/대치동/', 'any', 4, 3, 1),
	('서울특별시/강남구/대치동/', 'unknown', 4, 3, 1),
	('', 'any', 6, 1, 1),
	('', 'middle', 6, 1, 1),
	('서울특별시/', 'any', 6, 1, 1),
	('서울특별시/', 'middle', 6, 1, 1),
	('서울특별시/강남구/', 'any', 6, 1, 1),
	('서울특별시/강남구/', 'middle', 6, 1, 1),
	('서울특별시/강남구/대치동/', 'any', 6, 1, 1),
	('서울특별시/강남구/대치동/', 'middle', 6, 1, 1),
	('', 'any', 64, 1, 0),
	('', 'unknown', 64, 1, 0),
	('경기도/', 'any', 64, 1, 0),
	('경기도/', 'unknown', 64, 1, 0),
	('경기도/파주시/', 'any', 64, 1, 0),
	('경기도/파주시/', 'unknown', 64, 1, 0),
	('경기도/파주시//', 'any', 64, 1, 0),
	('경기도/파주시//', 'unknown', 64, 1, 0);
INSERT INTO public.areas VALUES
	('서울특별시/', 'sido', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 4, 2, 74.9989, 254.1216, 37.49945, 127.0608, DEFAULT, '{"south" : 37.49145, "west" : 127.0528, "north" : 37.50745, "east" : 127.0688}'),
	('서울특별시/강남구/대치동/', 'dong', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 4, 2, 74.9989, 254.1216, 37.49945, 127.0608, DEFAULT, '{"south" : 37.49145, "west" : 127.0528, "north" : 37.50745, "east" : 127.0688}'),
	('서울특별시/강남구/', 'sigungu', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 4, 2, 74.9989, 254.1216, 37.49945, 127.0608, DEFAULT, '{"south" : 37.49145, "west" : 127.0528, "north" : 37.50745, "east" : 127.0688}'),
	('경기도/파주시//', 'dong', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 1, 0, 0, 0, NULL, NULL, DEFAULT, NULL),
	('경기도/파주시/', 'sigungu', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 1, 0, 0, 0, NULL, NULL, DEFAULT, NULL),
	('경기도/', 'sido', DEFAULT, DEFAULT, DEFAULT, DEFAULT, 1, 0, 0, 0, NULL, NULL, DEFAULT, NULL);
INSERT INTO public.assessments VALUES
	('aee71996-8f8c-48a4-9931-12ec384c8eab', '37d242e6-890e-4e4e-9217-aad1408070bc', '탈퇴 전 평가', 'math', '2026-12-14', 100);
INSERT INTO public.children VALUES
	('7e19d56a-21b0-4c4f-8c0f-4ccc74d813c2', '014faaa8-4b26-4c5d-a869-551777b7b773', '민준', 'middle1', '07664836-9f0d-4c9d-8750-7ff90e63a556', '2027-01-08 07:00:00+00', NULL),
	('50cdfedc-0e37-4e35-8798-b103670f9b06', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '민준', 'middle1', '68405b68-23b7-464c-b62a-2bc8af21c855', '2027-01-08 07:00:00+00', NULL),
	('29579bae-d3dd-49fd-8dea-80c2273a6918', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '탈퇴 가정의 아이', 'middle1', NULL, '2027-01-08 07:00:00+00', NULL),
	('7884b33f-e177-48c5-8e11-42bb2d5ec2c0', 'f351ff49-aba8-4a1f-9f24-932f28e1e1ef', '민준', 'middle1', NULL, '2027-01-08 07:00:00+00', NULL),
	('d8a0180b-38e8-4da0-b4a5-ce93d6ded588', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '소식을 받는 아이', 'middle1', NULL, '2027-01-08 07:00:00+00', NULL),
	('79747218-bc04-4fda-8d0f-8476277e15b4', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '명단에 연결된 아이', 'middle1', NULL, '2027-01-08 07:00:00+00', NULL);
INSERT INTO public.roster_entries VALUES
	('d06cdaef-978b-47c5-849c-e3ab62395c2e', 'e570b768-bba2-46dc-84d3-90b1fa7df12d', '출결 원생', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-01-01', NULL, '50cdfedc-0e37-4e35-8798-b103670f9b06', '50cdfedc-0e37-4e35-8798-b103670f9b06', '2027-01-08 07:00:00+00', '-infinity', '2027-01-08 07:00:00+00'),
	('5239a178-768a-40fa-8f3d-49fd8d8a85f9', '37d242e6-890e-4e4e-9217-aad1408070bc', '직접 기록한 원생', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-01-01', NULL, NULL, NULL, NULL, '-infinity', '2027-01-08 07:00:00+00'),
	('14aa4d9d-1974-46d1-8a0a-efd7ec51a659', '37d242e6-890e-4e4e-9217-aad1408070bc', '리포트에 적힌 학생', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-01-01', NULL, 'd8a0180b-38e8-4da0-b4a5-ce93d6ded588', 'd8a0180b-38e8-4da0-b4a5-ce93d6ded588', '2027-01-08 07:00:00+00', '-infinity', '2027-01-08 07:00:00+00'),
	('25dde72a-c341-434a-80a2-2e05a976f853', '37d242e6-890e-4e4e-9217-aad1408070bc', '탈퇴한 학원의 원생', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-02-01', '2027-01-08 07:00:00+00', '79747218-bc04-4fda-8d0f-8476277e15b4', '79747218-bc04-4fda-8d0f-8476277e15b4', '2027-01-08 07:00:00+00', '-infinity', '2027-01-08 07:00:00+00'),
	('bae8db91-cecf-49f7-a495-6a04a0d14998', '37d242e6-890e-4e4e-9217-aad1408070bc', '초대를 기다리는 원생', 'middle1', 'active', '2026-01-01', 5, 300000, '2027-01-01', NULL, NULL, NULL, NULL, '-infinity', '2027-01-08 07:00:00+00'),
	('3ce9bbb6-c57d-44f9-8e3a-5e365de348d4', '37d242e6-890e-4e4e-9217-aad1408070bc', '이서준', NULL, 'active', '2026-01-01', 10, NULL, '2027-01-01', NULL, NULL, NULL, '2027-01-08 07:00:00+00', '2027-01-08 07:00:00+00', '2027-01-08 07:00:00+00');
INSERT INTO public.attendance_events VALUES
	('fbd72438-5d84-410f-b1bc-de09081588d7', 'e570b768-bba2-46dc-84d3-90b1fa7df12d', 'd06cdaef-978b-47c5-849c-e3ab62395c2e', '68405b68-23b7-464c-b62a-2bc8af21c855', 'in', '2027-01-08 07:00:00+00', DEFAULT, 4, true, false),
	('748c27b8-a34b-4ce0-8cb1-6f13e7a83f38', '37d242e6-890e-4e4e-9217-aad1408070bc', '5239a178-768a-40fa-8f3d-49fd8d8a85f9', NULL, 'in', '2027-01-08 07:00:00+00', DEFAULT, NULL, true, false);
INSERT INTO public.blocks VALUES
	('91e3e56f-ebe0-4287-9360-2fb9d2a5c18c', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'a49480c4-f9af-469e-969d-0d1687c52a72', '2027-01-08 07:00:00+00'),
	('bbbede23-6eeb-414d-bf24-53dad3b23999', 'a49480c4-f9af-469e-969d-0d1687c52a72', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00'),
	('a134aaad-8445-4ef0-a274-b037996b1e33', '68405b68-23b7-464c-b62a-2bc8af21c855', 'a49480c4-f9af-469e-969d-0d1687c52a72', '2027-01-08 07:00:00+00'),
	('e2b916d9-b6e6-4c2f-b1f6-cea6d0e48f94', 'a49480c4-f9af-469e-969d-0d1687c52a72', '68405b68-23b7-464c-b62a-2bc8af21c855', '2027-01-08 07:00:00+00'),
	('fac8d2f3-99d3-4c19-83b9-d3934b710cb9', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'a49480c4-f9af-469e-969d-0d1687c52a72', '2027-01-08 07:00:00+00'),
	('60f1e7c2-3ff2-4f7e-9eb1-d4b8327def3c', 'a49480c4-f9af-469e-969d-0d1687c52a72', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', '2027-01-08 07:00:00+00');
INSERT INTO public.closure_days VALUES
	('37d242e6-890e-4e4e-9217-aad1408070bc', '2031-05-06');
INSERT INTO public.comparisons VALUES
	('b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '[]'),
	('68405b68-23b7-464c-b62a-2bc8af21c855', '[]'),
	('8925e70b-6a65-44a8-a041-e5d575a5c5a4', '[]');
INSERT INTO public.courses VALUES
	('b8463be8-e208-449b-b3ec-99f15705fd25', '7f89b25e-c346-4164-9115-185df9677bd0', 0, '중등 수학', '{math}', '{middle}', 250000, NULL, false, '[]', DEFAULT, true),
	('4d465f00-ae6a-4928-9f0b-992cb97835a1', '7f89b25e-c346-4164-9115-185df9677bd0', 1, '중등 영어', '{english}', '{middle}', 280000, NULL, false, '[{"label": "교재비", "amountKRW": 20000}]', DEFAULT, true),
	('763e19d7-b39d-4de0-88d9-83acaafc990f', '396db870-7524-4432-ad85-07af309d4fab', 0, '바이엘', '{music}', '{}', 150000, NULL, false, '[]', DEFAULT, true);
INSERT INTO public.enrollments VALUES
	('d487a903-f1a8-4f50-b34c-53b2d5900481', '29579bae-d3dd-49fd-8dea-80c2273a6918', NULL, '탈퇴 가정의 과외', 'math', '2026-12', NULL, '[{"label": "탈퇴 가정의 수강료", "amountKRW": 250000, "isDiscount": false, "recurrence": "monthly"}]', '2027-01-08 07:00:00+00');
INSERT INTO public.entrance_codes VALUES
	('e570b768-bba2-46dc-84d3-90b1fa7df12d', '45f160f7-08ad-4263-97af-6991b3ae2439', '2027-01-08 07:00:00+00');
INSERT INTO public.excused_absences VALUES
	('5239a178-768a-40fa-8f3d-49fd8d8a85f9', '2027-01-11');
INSERT INTO public.favorites VALUES
	('b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '37d242e6-890e-4e4e-9217-aad1408070bc', '2027-01-08 07:00:00+00'),
	('68405b68-23b7-464c-b62a-2bc8af21c855', '37d242e6-890e-4e4e-9217-aad1408070bc', '2027-01-08 07:00:00+00'),
	('8925e70b-6a65-44a8-a041-e5d575a5c5a4', '37d242e6-890e-4e4e-9217-aad1408070bc', '2027-01-08 07:00:00+00');
INSERT INTO public.grades VALUES
	('c4353bb1-4ac7-483e-bb96-04515bbf1050', '37d242e6-890e-4e4e-9217-aad1408070bc', 'aee71996-8f8c-48a4-9931-12ec384c8eab', '14aa4d9d-1974-46d1-8a0a-efd7ec51a659', 87.00, 100, '탈퇴 전 선생님 한마디');
INSERT INTO public.guardian_consents VALUES
	('9ee8d382-f653-470d-a8bb-233e148b762b', '50cdfedc-0e37-4e35-8798-b103670f9b06', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '{personalData,location}', '2027-01-08', 'inAppCheckbox', '2027-01-08 07:00:00+00', NULL);
INSERT INTO public.guardians VALUES
	('7e19d56a-21b0-4c4f-8c0f-4ccc74d813c2', '014faaa8-4b26-4c5d-a869-551777b7b773', '2027-01-08 07:00:00+00'),
	('50cdfedc-0e37-4e35-8798-b103670f9b06', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00'),
	('29579bae-d3dd-49fd-8dea-80c2273a6918', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00'),
	('7884b33f-e177-48c5-8e11-42bb2d5ec2c0', 'f351ff49-aba8-4a1f-9f24-932f28e1e1ef', '2027-01-08 07:00:00+00'),
	('7884b33f-e177-48c5-8e11-42bb2d5ec2c0', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00'),
	('d8a0180b-38e8-4da0-b4a5-ce93d6ded588', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00'),
	('79747218-bc04-4fda-8d0f-8476277e15b4', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'd7a5ffde-0ec3-4431-a8f4-3f59076ad41c', 'updateProfile', NULL, '2027-01-08 07:00:00+00'),
	('68405b68-23b7-464c-b62a-2bc8af21c855', '424c07c8-f4bf-4cb2-b60a-7588c18235b9', 'updateProfile', NULL, '2027-01-08 07:00:00+00'),
	('8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'f6e87a7c-f239-4789-b565-b6a83bc8026a', 'updateProfile', NULL, '2027-01-08 07:00:00+00');
INSERT INTO public.notices VALUES
	('ab2b45c5-91c5-4a07-9840-6dbd0a2410f1', '37d242e6-890e-4e4e-9217-aad1408070bc', '탈퇴 전 공지 제목', '탈퇴 전 공지 내용', '2027-01-08 07:00:00+00');
INSERT INTO public.reports VALUES
	('ff09ebd2-4fe0-44b1-8df7-9cefbfa26a8e', '37d242e6-890e-4e4e-9217-aad1408070bc', '14aa4d9d-1974-46d1-8a0a-efd7ec51a659', '2026-12', 'ko', '{"subjects": [{"change": null, "average": 87, "subject": "math", "scoreCount": 1}], "attendance": {"absentCount": 0, "ratePercent": null, "attendedCount": 0, "scheduledCount": 0, "extraVisitCount": 0}}', '{"탈퇴 전 선생님 한마디"}', '안녕하세요. 바른수학학원에서 리포트에 적힌 학생 학생의 12월 학습 소식을 전해 드려요.
이 기간에는 출석을 집계한 수업이 없었어요.
수학은 한 차례 평가에서 87점을 받았어요. 점수는 100점 만점 기준이에요.
이번 결과를 바탕으로 앞으로의 변화를 살펴볼게요.
선생님 한마디
· 탈퇴 전 선생님 한마디
궁금한 점은 언제든 학원으로 문의해 주세요. 감사합니다.', 1, false, false, false, 'sent'),
	('911b6eb0-c64f-41fb-952f-5927667c5097', '37d242e6-890e-4e4e-9217-aad1408070bc', '3ce9bbb6-c57d-44f9-8e3a-5e365de348d4', '2026-12', 'ko', '{"subjects": [{"change": null, "average": 87, "subject": "math", "scoreCount": 1}], "attendance": {"absentCount": 0, "ratePercent": null, "attendedCount": 0, "scheduledCount": 0, "extraVisitCount": 0}}', '{"탈퇴 전 선생님 한마디"}', '이전 가족에게 쓴 리포트', 1, true, false, false, 'draft');
INSERT INTO public.inbox_items VALUES
	('223a6450-fd0b-4ad1-b793-b9e34dae7e66', '14aa4d9d-1974-46d1-8a0a-efd7ec51a659', 'ab2b45c5-91c5-4a07-9840-6dbd0a2410f1', NULL, NULL, DEFAULT, '2027-01-08 07:00:00+00'),
	('212e0c03-1193-434a-9aa2-f49d207e92cf', '14aa4d9d-1974-46d1-8a0a-efd7ec51a659', NULL, 'c4353bb1-4ac7-483e-bb96-04515bbf1050', NULL, DEFAULT, '2027-01-08 07:00:00+00'),
	('50530c8d-43ba-4040-99b9-f7f2f70a9f29', '14aa4d9d-1974-46d1-8a0a-efd7ec51a659', NULL, NULL, 'ff09ebd2-4fe0-44b1-8df7-9cefbfa26a8e', DEFAULT, '2027-01-08 07:00:00+00');
INSERT INTO public.inbox_reads VALUES
	('b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '223a6450-fd0b-4ad1-b793-b9e34dae7e66'),
	('68405b68-23b7-464c-b62a-2bc8af21c855', '223a6450-fd0b-4ad1-b793-b9e34dae7e66');
INSERT INTO public.inquiries VALUES
	('341c6502-9890-4c50-971f-ea710c9ac00a', '37d242e6-890e-4e4e-9217-aad1408070bc', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '탈퇴 문의자', '01000009035', 'middle2', '탈퇴한 학부모의 문의', 'new', '', false, '2027-01-08 07:00:00+00', '2027-01-08 07:00:00+00'),
	('32ac8a02-a584-49b9-a8c0-4c0a643fa44f', '37d242e6-890e-4e4e-9217-aad1408070bc', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '하린 어머님', '01000000351', 'middle2', '내신 대비반이 있는지 궁금합니다.', 'new', '탈퇴 전에 적은 상담 메모', false, '2027-01-08 07:00:00+00', '2027-01-08 07:00:00+00');
INSERT INTO public.instructors VALUES
	('4070b243-1c78-4960-8a31-315dc9a69818', '37d242e6-890e-4e4e-9217-aad1408070bc', 0, '탈퇴 원장', '수학');
INSERT INTO public.invoices VALUES
	('25dde72a-c341-434a-80a2-2e05a976f853', '2027-01-01', '2027-01-05', 300000, 'paid', '2027-01-08 07:00:00+00');
INSERT INTO public.link_codes VALUES
	('50cdfedc-0e37-4e35-8798-b103670f9b06', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'guardianInvite', '\x7eec5922d32d355ee0538413dd1fa95052a22463dce4907c77d7c72052a61d66', '2027-01-09 07:00:00+00');
INSERT INTO public.location_consents VALUES
	('2f78cb2b-51be-4e24-b352-88f8b77a7651', '50cdfedc-0e37-4e35-8798-b103670f9b06', '68405b68-23b7-464c-b62a-2bc8af21c855', '2027-01-08', 'inAppButton', '2027-01-08 07:00:00+00', NULL);
INSERT INTO public.location_shares VALUES
	('47d1e79b-2476-4d1d-a129-373797d8044e', '50cdfedc-0e37-4e35-8798-b103670f9b06', '2f78cb2b-51be-4e24-b352-88f8b77a7651', '2027-01-08 07:00:00+00', '2027-01-08 09:00:00+00', NULL);
INSERT INTO public.location_views VALUES
	('47d1e79b-2476-4d1d-a129-373797d8044e', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00', '2027-01-08 07:00:00+00');
INSERT INTO public.name_token_counts VALUES
	('ㄷㄹ', 1),
	('ㄷㄹㅅ', 1),
	('다른', 1),
	('ㄹㅅ', 2),
	('ㄹㅅㅎ', 2),
	('ㅂㄹ', 1),
	('ㅂㄹㅅ', 1),
	('른수', 2),
	('바른', 1),
	('ㄱㅅ', 1),
	('ㄱㅅㅎ', 1),
	('ㅅㅎㅎ', 3),
	('ㅊㄱ', 1),
	('ㅊㄱㅅ', 1),
	('ㅎㅎ', 3),
	('ㅎㅎㅇ', 3),
	('결수', 1),
	('출결', 1),
	('학학', 3),
	('en', 1),
	('eng', 1),
	('gl', 1),
	('gli', 1),
	('hㅇ', 1),
	('hㅇㅅ', 1),
	('h영', 1),
	('is', 1),
	('ish', 1),
	('li', 1),
	('lis', 1),
	('ng', 1),
	('ngl', 1),
	('sh', 1),
	('shㅇ', 1),
	('ㄱㄹ', 1),
	('ㄱㄹe', 1),
	('ㄹe', 1),
	('ㄹen', 1),
	('ㅅㅎ', 4),
	('ㅅㅎㅇ', 1),
	('ㅇㅅ', 1),
	('ㅇㅅㅎ', 1),
	('ㅎㅇ', 4),
	('가람', 1),
	('람e', 1),
	('수학', 4),
	('영수', 1),
	('학원', 4),
	('ㄹㅍ', 1),
	('ㄹㅍㅇ', 1),
	('ㅅㄹ', 1),
	('ㅅㄹㅍ', 1),
	('ㅇㄴ', 1),
	('ㅍㅇ', 1),
	('ㅍㅇㄴ', 1),
	('리피', 1),
	('소리', 1),
	('아노', 1),
	('피아', 1);
INSERT INTO public.notification_settings VALUES
	('b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'tuitionChange', false),
	('68405b68-23b7-464c-b62a-2bc8af21c855', 'tuitionChange', false),
	('8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'tuitionChange', false);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	(1, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'attendance', '등원 알림', '민준 학생이 오후 4:00에 출결수학학원에 도착했어요.', '50cdfedc-0e37-4e35-8798-b103670f9b06', 'e570b768-bba2-46dc-84d3-90b1fa7df12d', NULL, NULL, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(2, '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'inquiry', '새 상담 문의', '탈퇴 문의자 님이 상담을 신청했어요.', NULL, '37d242e6-890e-4e4e-9217-aad1408070bc', '341c6502-9890-4c50-971f-ea710c9ac00a', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '37d242e6-890e-4e4e-9217-aad1408070bc', '{}', false, '2027-01-08 07:00:00+00'),
	(3, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'familyLinkChange', '아이 휴대폰이 연결됐어요', '민준 학생의 연결 코드가 사용됐어요. 모르는 연결이라면 바로 해제해 주세요.', '50cdfedc-0e37-4e35-8798-b103670f9b06', NULL, NULL, NULL, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(4, 'f351ff49-aba8-4a1f-9f24-932f28e1e1ef', 'familyLinkChange', '새 보호자가 연결됐어요', '탈퇴 학부모 님이 민준 학생의 보호자가 되었어요.', '7884b33f-e177-48c5-8e11-42bb2d5ec2c0', NULL, NULL, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'f351ff49-aba8-4a1f-9f24-932f28e1e1ef', NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(6, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'grade', '새 학습 결과', '바른수학학원에서 소식을 받는 아이 학생의 학습 결과를 보냈어요.', 'd8a0180b-38e8-4da0-b4a5-ce93d6ded588', '37d242e6-890e-4e4e-9217-aad1408070bc', '212e0c03-1193-434a-9aa2-f49d207e92cf', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(7, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'report', '학습 리포트 도착', '바른수학학원에서 소식을 받는 아이 학생의 학습 리포트를 보냈어요.', 'd8a0180b-38e8-4da0-b4a5-ce93d6ded588', '37d242e6-890e-4e4e-9217-aad1408070bc', '50530c8d-43ba-4040-99b9-f7f2f70a9f29', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(5, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'notice', '바른수학학원 공지 · 소식을 받는 아이', '탈퇴 전 공지 제목', 'd8a0180b-38e8-4da0-b4a5-ce93d6ded588', '37d242e6-890e-4e4e-9217-aad1408070bc', '223a6450-fd0b-4ad1-b793-b9e34dae7e66', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '{}', true, '2027-01-08 07:00:00+00'),
	(8, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'notice', '학부모가 받은 알림', '학부모가 받은 알림', NULL, NULL, NULL, NULL, NULL, NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(9, '68405b68-23b7-464c-b62a-2bc8af21c855', 'notice', '학생이 받은 알림', '학생이 받은 알림', NULL, NULL, NULL, NULL, NULL, NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(10, '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'notice', '원장이 받은 알림', '원장이 받은 알림', NULL, NULL, NULL, NULL, NULL, NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(11, '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'rosterLinkChange', '보호자가 연결됐어요', '탈퇴한 학원의 원생 학생의 보호자가 초대를 수락했어요.', NULL, '37d242e6-890e-4e4e-9217-aad1408070bc', '25dde72a-c341-434a-80a2-2e05a976f853', NULL, NULL, '37d242e6-890e-4e4e-9217-aad1408070bc', '{}', false, '2027-01-08 07:00:00+00'),
	(12, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'paymentReminder', '바른수학학원 납부 안내', '안녕하세요. 탈퇴한 학원의 원생 학생의 학원비를 안내드립니다.
1월 학원비 300,000원 (납부일 1월 5일)
이미 납부하셨다면 너그러이 양해 부탁드립니다. 늘 감사합니다.', '79747218-bc04-4fda-8d0f-8476277e15b4', '37d242e6-890e-4e4e-9217-aad1408070bc', NULL, NULL, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, '{}', false, '2027-01-08 07:00:00+00'),
	(13, '68405b68-23b7-464c-b62a-2bc8af21c855', 'locationSharingRequested', '지금 어디예요?', '탈퇴 학부모 님이 오후 4:00에 위치 공유를 부탁했어요.', '50cdfedc-0e37-4e35-8798-b103670f9b06', NULL, NULL, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, NULL, '{}', false, '2027-01-08 07:00:00+00');
INSERT INTO public.post_counts VALUES
	('37d242e6-890e-4e4e-9217-aad1408070bc', '{0,0,0,0,2}', 0);
INSERT INTO public.posts VALUES
	('d4219ebd-62e5-4010-9534-5dffa511a7b6', '37d242e6-890e-4e4e-9217-aad1408070bc', 'review', NULL, 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', NULL, 5, '꼼꼼하게 봐 주세요.', '2027-01-08 07:00:00+00', NULL, NULL),
	('7347aee4-cc04-4b27-84bb-788496f8ae13', '37d242e6-890e-4e4e-9217-aad1408070bc', 'reply', 'd4219ebd-62e5-4010-9534-5dffa511a7b6', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', '37d242e6-890e-4e4e-9217-aad1408070bc', NULL, '네, 있어요.', '2027-01-08 07:00:00+00', NULL, NULL),
	('38c0317a-18e0-464a-8336-e149c1ee3416', '37d242e6-890e-4e4e-9217-aad1408070bc', 'review', NULL, 'a49480c4-f9af-469e-969d-0d1687c52a72', NULL, 5, '꼼꼼하게 봐 주세요.', '2027-01-08 07:00:00+00', NULL, NULL);
INSERT INTO public.post_reports VALUES
	('38c0317a-18e0-464a-8336-e149c1ee3416', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', 'other', '2027-01-08 07:00:00+00', NULL),
	('38c0317a-18e0-464a-8336-e149c1ee3416', '68405b68-23b7-464c-b62a-2bc8af21c855', 'other', '2027-01-08 07:00:00+00', NULL),
	('38c0317a-18e0-464a-8336-e149c1ee3416', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', 'other', '2027-01-08 07:00:00+00', NULL);
INSERT INTO public.sessions VALUES
	('91e42b0a-b2f4-48d1-8bd7-57099a2d3d29', '014faaa8-4b26-4c5d-a869-551777b7b773', '\xa0554dc98455faa3de2066ff3a2540de954b8de946ac3716bac6b43623a31ab8', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('4dfe6d45-c449-4612-975b-a56c2ce6fd61', '07664836-9f0d-4c9d-8750-7ff90e63a556', '\x3f923cab5dd055b92af42ca15149c9a854d0811c91324e61c79e2c0285e8742f', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('2b6cf42f-32a2-4e4c-ae95-28813884fa3f', '1d7c3a98-0269-4045-9bba-138f36cf9171', '\x54067d27758674f26316f94beea74c3e161c901e5ec007ee0cf6847a12faeaf9', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('30342ce0-c74c-4873-94e5-b59d5d861956', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '\xa209c9f44f18df32fa85c7b44b22a9464cc10d396b0382f8e346d4bf3b40bbf0', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('0b526464-f7e6-4983-b470-2f45520848fa', '68405b68-23b7-464c-b62a-2bc8af21c855', '\xd97e6eed53124d66ac6d6d5dec79b3adfae8d2c574c15103c7f1905dfb364bff', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('c44515b3-76ee-4df4-84e6-d3c398609c06', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', '\x440c8959477a93a3e0a7996381a4e4acfbde2dbf5e2c2b0ee71262f019b25d1c', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('8d7bc63a-d704-4786-a869-996da6efe9e6', 'a5cf9f6a-de8c-4286-81a9-c147280f5335', '\xa1bf1363ab1c4a08e78a2137b13b1b618e38abe15252ec9a218d7fb3edcb7154', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('d5aa059b-5b28-4258-89c2-7718a342364c', 'a49480c4-f9af-469e-969d-0d1687c52a72', '\x9b5988f9dabdf5d7f46e2cd30be368fc2b77b53a2b4417f18f37050bf03f67f6', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('99932c2b-6e68-4986-8372-7749db0be342', '68405b68-23b7-464c-b62a-2bc8af21c855', '\x6375e90a59a381bb616004807de0e763125dc6ae39e2772747abbb87b6b5f33d', 'b612f203-46d2-4f49-ae06-9d6e9c5ee12a', '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00'),
	('9eb54dda-ff31-4821-b01c-0ed8b36f8f34', 'f351ff49-aba8-4a1f-9f24-932f28e1e1ef', '\xdc805a440f8822d41b2b2dcaf1bce6c78504a3a45a48fc1e3d5fc20641d60c8f', NULL, '2027-01-08 07:00:00+00', '2027-07-07 07:00:00+00');
INSERT INTO public.push_tokens VALUES
	('30342ce0-c74c-4873-94e5-b59d5d861956', 'android', 'parent-push-token', NULL, '2027-01-08 07:00:00+00'),
	('0b526464-f7e6-4983-b470-2f45520848fa', 'android', 'student-push-token', NULL, '2027-01-08 07:00:00+00'),
	('c44515b3-76ee-4df4-84e6-d3c398609c06', 'android', 'director-push-token', NULL, '2027-01-08 07:00:00+00');
INSERT INTO public.roster_invite_codes VALUES
	('bae8db91-cecf-49f7-a495-6a04a0d14998', '\x75f4e3ad7f92679988813635d498a87cc89f3bc9dfe5f781611658ee9bde2301', '2027-01-15 07:00:00+00');
INSERT INTO public.scan_positions VALUES
	('fbd72438-5d84-410f-b1bc-de09081588d7', '68405b68-23b7-464c-b62a-2bc8af21c855', '50cdfedc-0e37-4e35-8798-b103670f9b06', 37.4994123, 127.0605456, '2027-01-08 07:00:00+00');
INSERT INTO public.search_entries VALUES
	('bfc13044-7def-4f7a-aeba-d4bc7050515c', 4, NULL, NULL, NULL, NULL, NULL, DEFAULT, NULL, '다른수학학원', 'ㄷㄹㅅㅎㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{ㅎㅎㅇ,다른,ㄹㅅㅎ,학학,ㄷㄹㅅ,수학,ㅅㅎ,ㅎㅇ,ㅅㅎㅎ,른수,ㅎㅎ,ㄷㄹ,ㄹㅅ,학원}'),
	('e570b768-bba2-46dc-84d3-90b1fa7df12d', 4, NULL, NULL, NULL, 37.4994, 127.0605, DEFAULT, NULL, '출결수학학원', 'ㅊㄱㅅㅎㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{ㅎㅎㅇ,학학,ㅊㄱㅅ,수학,ㅅㅎ,ㄱㅅ,ㅎㅇ,ㅅㅎㅎ,ㅎㅎ,ㄱㅅㅎ,결수,ㅊㄱ,출결,학원}'),
	('37d242e6-890e-4e4e-9217-aad1408070bc', 4, NULL, NULL, -5.000000000002, NULL, NULL, DEFAULT, NULL, '바른수학학원', 'ㅂㄹㅅㅎㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{ㅎㅎㅇ,ㄹㅅㅎ,ㅂㄹ,학학,ㅂㄹㅅ,수학,ㅅㅎ,ㅎㅇ,ㅅㅎㅎ,른수,ㅎㅎ,바른,ㄹㅅ,학원}'),
	('7f89b25e-c346-4164-9115-185df9677bd0', 6, 4, 40, NULL, 37.4995, 127.0611, DEFAULT, '{"any/any": 250000, "math/any": 250000, "any/middle": 250000, "english/any": 300000, "math/middle": 250000, "english/middle": 300000}', '가람english영수학원', 'ㄱㄹenglishㅇㅅㅎㅇ', '서울특별시/', '서울특별시/강남구/', '서울특별시/강남구/대치동/', '{li,is,gl,ish,ㅇㅅㅎ,hㅇㅅ,ㅇㅅ,ㄹen,수학,ㅅㅎ,hㅇ,ㅎㅇ,람e,eng,gli,shㅇ,sh,en,ㄱㄹ,ng,h영,lis,ㄹe,학원,ngl,영수,ㅅㅎㅇ,ㄱㄹe,가람}'),
	('396db870-7524-4432-ad85-07af309d4fab', 64, NULL, 8, NULL, NULL, NULL, DEFAULT, '{"any/any": 150000, "music/any": 150000, "any/unknown": 150000, "music/unknown": 150000}', '소리피아노', 'ㅅㄹㅍㅇㄴ', '경기도/', '경기도/파주시/', '경기도/파주시//', '{ㅅㄹ,ㅅㄹㅍ,아노,피아,ㄹㅍㅇ,ㄹㅍ,ㅍㅇㄴ,소리,ㅍㅇ,ㅇㄴ,리피}');
INSERT INTO public.shared_positions VALUES
	('47d1e79b-2476-4d1d-a129-373797d8044e', '0b526464-f7e6-4983-b470-2f45520848fa', 37.498765, 127.061234, 12, '2027-01-08 07:00:00+00');
INSERT INTO public.throttles VALUES
	('\x4844e72babfbe584d25edc0fc09f32187dc7a66037915a1d21ed3d024b4bbc27', 1, '2027-01-08 07:10:00+00'),
	('\xcb9ca75f8dd255c0da2de65d2d45b0e269c5cdefb5310dc852bc1e388e04f2c3', 2, '2027-01-08 07:10:00+00'),
	('\x7ad137e952a3f3740cf135ead36f3be00d66a96caa0afe89766d2ba38464e746', 1, '2027-01-08 07:15:00+00');
INSERT INTO public.verifications VALUES
	('5221b41b-4f6a-422b-9e24-8e35f6214671', '8925e70b-6a65-44a8-a041-e5d575a5c5a4', '37d242e6-890e-4e4e-9217-aad1408070bc', NULL, '9999100014', '탈퇴 대표자', '2019-03-04', 'verified', NULL, NULL, '2027-01-08 07:00:00+00', '2027-01-08 07:00:00+00');
INSERT INTO public.weekly_schedules VALUES
	('5239a178-768a-40fa-8f3d-49fd8d8a85f9', '2026-01-01', '{}');
SELECT pg_catalog.setval('public.notifications_id_seq', 13, true);
