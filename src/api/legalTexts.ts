// Generated from server/src/domain/legalTexts by `npm run generate:api`. Do not edit.

export const TERMS_VERSION = "2027-01-09";

export const legalTexts = {
  "ko": {
    "effectiveDate": "시행일: {{date}}",
    "changes": {
      "academyRecords": {
        "title": "학원이 남기는 기록",
        "body": "원생의 연락처와 생년월일, 결석 알림, 출석 기기, 직원별 열람 범위를 더했어요."
      },
      "retention": {
        "title": "탈퇴 후에도 남는 정보",
        "body": "수납 장부는 5년, 부정 이용을 막는 이메일 해시값은 1년 보관해요. 학원의 변경 기록에는 이름이 남아요."
      },
      "suspension": {
        "title": "이용 제한",
        "body": "약관을 어기면 이용이 제한될 수 있어요."
      }
    },
    "contact": {
      "title": "문의처",
      "email": "운영자, 개인정보 보호책임자, 위치정보 관리책임자\n{{email}}",
      "storeListing": "운영자의 상호와 연락처는 앱 스토어의 개발자 정보에 게시합니다."
    },
    "terms": {
      "title": "이용약관",
      "summary": "학원길은 학원 정보를 모아 보여 드려요. 수강 계약과 결제는 학원과 직접 해요.",
      "sections": {
        "service": {
          "title": "서비스의 내용",
          "body": "이 약관은 학원길 운영자(이하 운영자)와 이용자 사이의 권리와 의무를 정합니다. 학원길은 학원 검색과 비교, 교육비 기록, 출석 알림, 학원과의 소통, 안심 도구를 무료로 제공합니다. 운영자는 수강 계약의 당사자가 아니며 교습비를 받지 않습니다."
        },
        "accounts": {
          "title": "계정",
          "body": "검색과 비교에는 계정이 필요하지 않습니다. 만 14세 이상은 이메일로 가입할 수 있고, 만 14세 미만은 법정대리인이 동의하고 발급한 연결 코드로만 이용할 수 있습니다. 인증번호는 다른 사람에게 알려 주어서는 안 되며, 연결 코드와 초대 코드는 연결할 사람에게만 전달해야 합니다."
        },
        "accuracy": {
          "title": "학원 정보의 정확성",
          "body": "학원 정보는 공공 데이터와 원장이 입력한 내용을 바탕으로 하며 실제와 다를 수 있습니다. 합계, 평균, 예상 환불액과 세액공제 안내는 참고용입니다. 등록하기 전에 학원에 직접 확인하시기 바랍니다. 잘못된 정보는 학원 화면에서 제보할 수 있습니다."
        },
        "directors": {
          "title": "원장과 직원의 의무",
          "body": "원장은 본인이 운영하는 학원만 인증할 수 있고, 원생 정보를 적법하게 수집하여 입력해야 합니다. 원장은 직원의 권한과 출석 기기를 관리하며, 원장과 직원은 원생 정보를 학원 운영에만 써야 합니다. 학원길은 청구와 수납을 기록할 뿐 돈을 옮기지 않으며, 앱의 영수증은 현금영수증이 아닙니다. 앱에서 교습비를 수정해도 교육청 등록을 대신하지 않습니다. 학습 리포트 초안은 생성형 AI가 작성할 수 있으며 이 경우 AI 작성임을 표시합니다. 원장은 보내기 전에 내용을 확인해야 합니다."
        },
        "posts": {
          "title": "게시물",
          "body": "게시물의 권리는 작성자에게 있으며, 운영자는 이를 서비스 안에서 표시할 수 있습니다. 허위 사실, 욕설, 혐오·음란 표현, 광고, 타인의 개인정보는 게시할 수 없습니다. 이용자는 게시물을 신고하거나 작성자를 차단할 수 있습니다. 운영자는 약관을 위반한 게시물을 숨길 수 있고, 권리 침해 신고를 받으면 최대 30일 동안 임시로 숨길 수 있습니다."
        },
        "suspension": {
          "title": "이용 제한",
          "body": "운영자는 약관을 위반한 계정의 글쓰기, 문의, 신고를 제한할 수 있습니다. 후기는 학원마다 하나만 쓸 수 있고, 게시물과 문의에는 횟수 제한이 있습니다. 탈퇴한 뒤 1년 안에 같은 이메일로 다시 가입해도 이 제한은 이어집니다. 이의가 있으면 아래 문의처로 알려 주시기 바랍니다."
        },
        "safety": {
          "title": "안심 도구와 책임의 한계",
          "body": "알림과 위치는 통신, 배터리, 기기 설정에 따라 늦거나 전달되지 않을 수 있습니다. 안심 도구는 긴급 신고를 대신하지 않으므로 위급할 때에는 112 또는 119에 전화해야 합니다. 운영자는 고의 또는 과실로 이용자에게 끼친 손해를 법령에 따라 배상합니다."
        },
        "termination": {
          "title": "탈퇴, 변경과 분쟁",
          "body": "더보기의 내 정보에서 언제든 탈퇴할 수 있습니다. 약관을 변경하면 앱에서 바뀐 내용과 시행일을 알리고 다시 동의를 받습니다. 바뀐 약관은 이용자가 동의한 때부터 적용하며, 동의하지 않으면 로그아웃하거나 탈퇴할 수 있습니다. 이 약관에는 대한민국 법을 적용하며, 관할 법원은 민사소송법에 따릅니다."
        }
      }
    },
    "privacy": {
      "title": "개인정보 처리방침",
      "summary": "꼭 필요한 정보만 받고, 광고에 쓰거나 팔지 않아요. 탈퇴하면 아래에 밝힌 기록만 남기고 바로 지워요.",
      "sections": {
        "collection": {
          "title": "수집하는 정보와 목적",
          "body": "• 가입과 로그인: 이메일, 이름 또는 별명, 역할, 언어, 약관 동의 기록\n• 선택 입력: 본인과 아이의 전화번호, 동네\n• 가족 기능: 아이의 이름과 학년, 수강 일정과 교육비, 결석·지각 알림과 사유, 경보음 기록, 보호자 동의 기록\n• 위치: 출석 QR을 찍은 좌표, 학생이 공유한 위치\n• 원생 관리: 이름, 학교, 학년, 생년월일, 학생과 보호자의 연락처, 출석 번호, 출결, 공지, 성적, 리포트, 상담 문의, 학원의 비공개 메모\n• 수납 장부: 청구, 수납, 환불, 영수증, 학원의 입금 계좌\n• 학원 운영: 직원의 이름, 역할과 담당 반, 출석 기기의 이름과 사용 시각, 변경 기록(누가 언제 바꿨는지)\n• 원장 인증: 사업자등록번호, 대표자명, 개업일, 학원 주소\n• 이용 중 생성: 관심 학원, 나만 보는 학원 메모, 비교표, 게시물, 차단 목록, 게시물 신고와 학원 정보 제보, 알림용 기기 토큰, 기기 이름, 무작위 앱 설치 식별자, 접속 기록\n• 부정 이용 방지: 이용 제한 기록, 이메일을 비밀 키로 변환한 해시값(글, 문의, 제보를 보내거나 이용이 제한될 때 저장)\n동의를 거부할 수 있으며, 이 경우 계정이 필요 없는 검색과 비교 등만 이용할 수 있습니다."
        },
        "retention": {
          "title": "보유 기간과 파기",
          "body": "• 계정 정보: 탈퇴하면 데이터베이스에서 즉시 삭제\n• 공유한 위치: 공유가 끝날 때 삭제\n• 출석 QR을 찍은 좌표: 24시간\n• 알림과 경보음 기록: 90일\n• 학원 정보 제보: 처리하거나 탈퇴할 때까지\n• 이메일의 해시값: 후기나 이용 제한이 남아 있는 동안. 그 밖의 작성 횟수 제한에는 약 하루\n• 원생 기록: 학원이 삭제하거나 학원 계정이 닫히고 30일이 지날 때까지. 계정이 닫혀도 가족이 받은 내용은 연결을 해제할 때까지 보관\n• 수납 장부(원생의 이름과 생년월일 포함): 학원법에 따라 마지막 수납 또는 청구부터 5년. 그동안 운영 중인 학원은 수납 내역이 있는 원생을 삭제할 수 없어 다른 기록도 함께 보관\n원장이 바뀌면 새 원장이 기록을 이어받고, 가족에게 이를 알립니다."
        },
        "afterDeletion": {
          "title": "탈퇴 후에도 남는 정보",
          "body": "• 다른 보호자가 있는 아이의 기록, 학원이 작성한 원생 기록과 수납 장부: 계정과의 연결 없이 남습니다.\n• 게시물: 탈퇴할 때 삭제를 선택하지 않으면 작성자 표시 없이 남습니다.\n• 게시물 신고: 보낸 사람의 표시 없이 남습니다.\n• 학원의 학원비·직원·가족 연결 변경 기록과 영수증: 처리한 사람의 이름과 시각이 남습니다.\n• 운영자의 이용 제한 처리 기록: 이름 또는 별명, 사유와 시각이 남습니다.\n• 이메일의 해시값: 최대 1년 동안 보관하며, 이용 제한과 작성 횟수 제한(학원마다 후기 하나 등)을 적용하는 데에만 씁니다. 이메일 주소 자체는 남기지 않습니다."
        },
        "recipients": {
          "title": "정보를 볼 수 있는 사람",
          "body": "연결된 보호자는 아이의 기록과 서로의 이름을 볼 수 있고, 연결된 아이는 보호자의 이름과 전화번호를 볼 수 있습니다. 학원은 이용자가 보낸 문의와 결석 알림, 그 학원에 연결한 아이의 출결, 아이와 보호자의 이름을 볼 수 있으며, 가정의 교육비 기록과 이용자의 학원 메모는 볼 수 없습니다. 원장과 실장은 모든 원생의 기록을 보고, 강사는 담당 반 원생의 기록만 수납 내역과 비공개 메모를 빼고 봅니다. 원장은 원생 기록을 파일로 내보낼 수 있습니다. 학원의 비공개 메모는 가족에게 보이지 않습니다. 출석 기기에는 출석 번호를 누른 학생의 이름이 표시됩니다. 신고와 제보는 운영자가 확인하며, 처리되지 않은 제보는 그 학원의 원장(나중에 인증한 원장 포함)에게 보낸 사람 표시 없이 전달합니다. 후기와 Q&A는 이름 또는 별명과 함께 공개되고, 후기에는 아이가 그 학원의 원생인지가 표시됩니다. 그 밖에는 법령에 근거가 있을 때에만 제공합니다."
        },
        "processors": {
          "title": "외부 서비스와 국외 이전",
          "body": "인증번호, 보호자 동의서와 푸시로 전하지 못한 경보를 보내기 위해 메일 발송 서버에 이메일 주소와 그 내용을 전달하고, 원장 인증을 위해 국세청에 사업자 정보를 조회합니다. 푸시 알림을 켜면 알림을 보낼 때마다 기기 토큰과 알림 내용이 미국의 Apple 또는 Google로 전송됩니다. 휴대폰 설정에서 알림을 꺼도 앱 안에서 알림을 확인할 수 있습니다."
        },
        "children": {
          "title": "만 14세 미만 아동",
          "body": "아동의 휴대폰은 법정대리인이 동의한 뒤에만 연결되며, 아동에게 이메일을 요구하지 않습니다. 동의서는 법정대리인의 이메일로 보내며, 그 메일의 확인 번호를 앱에 입력하는 방법으로 아이마다 한 번 동의를 확인합니다. 동의한 사람, 범위, 방법, 시각과 철회 시각을 기록합니다. 법정대리인은 아이 화면에서 언제든 정보를 열람, 수정, 삭제하거나 동의를 철회할 수 있습니다."
        },
        "security": {
          "title": "안전 조치와 기기 권한",
          "body": "인증번호, 연결 코드, 로그인 토큰은 서버에 해시값으로만 저장하고, 요청마다 접근 권한을 확인합니다. 광고나 행태 분석 도구는 사용하지 않습니다. 카메라(QR 인식), 위치(주변 검색, 출석, 위치 공유), 알림 권한은 모두 선택 사항이며, 거부해도 다른 기능은 이용할 수 있습니다."
        },
        "rights": {
          "title": "이용자의 권리와 문의",
          "body": "내 정보에서 개인정보를 열람, 수정하거나 탈퇴할 수 있습니다. 처리 정지 등 그 밖의 요청은 아래 문의처로 개인정보 보호책임자에게 하실 수 있습니다. 개인정보침해 신고센터(118)와 개인정보 분쟁조정위원회(1833-6972)에서도 도움을 받을 수 있습니다."
        }
      }
    },
    "location": {
      "title": "위치기반서비스 이용약관",
      "summary": "위치는 학생이 공유를 켜거나 경보음을 울렸을 때만, 연결된 보호자에게만, 그때부터 2시간 동안 공유돼요.",
      "sections": {
        "purposes": {
          "title": "위치를 이용하는 서비스",
          "body": "• 주변 검색: 학원까지의 거리 계산(위치는 저장하지 않음)\n• 출석: QR을 찍은 곳이 학원 입구에서 150m 이내인지 확인\n• 위치 공유: 학생의 위치를 60초마다 보호자에게 제공\n• 입구 설정: 원장이 학원 입구의 위치를 지정\n서비스는 무료이며, 통신 요금은 이용자가 부담합니다."
        },
        "consent": {
          "title": "동의",
          "body": "만 14세 미만 아동의 위치는 법정대리인이 동의한 뒤에만 이용합니다. 위치 공유에는 학생 본인의 동의도 필요합니다. 동의한 학생이 경보음을 울리면 위치 공유가 함께 켜지고, 이미 켜져 있으면 그때부터 2시간으로 연장됩니다. 보호자는 공유를 요청할 수 있지만 대신 켤 수는 없습니다."
        },
        "disclosure": {
          "title": "제공받는 사람과 통지",
          "body": "공유한 위치는 학생의 안전 확인을 위해 연결된 보호자에게만 제공합니다. 학생은 누가 언제 위치를 보았는지 앱에서 확인할 수 있습니다. 출석 QR을 찍은 좌표는 보호자와 학원 누구에게도 제공하지 않습니다."
        },
        "retention": {
          "title": "보유 기간",
          "body": "공유 중에는 마지막 위치 하나만 보관하며, 공유를 끄거나 2시간이 지나면 삭제합니다. 출석 좌표는 24시간 뒤 삭제하고 학원과의 거리만 남깁니다. 위치정보법 제16조에 따른 위치 공유의 이용·제공 사실 확인자료는 좌표 없이 6개월 동안 보관하며, 동의를 철회하거나 연결을 해제하거나 탈퇴하면 바로 삭제합니다."
        },
        "rights": {
          "title": "이용자와 법정대리인의 권리",
          "body": "이용자와 법정대리인은 언제든 동의를 철회하거나, 이용을 일시 중지하거나, 확인자료의 열람과 정정을 요구할 수 있습니다. 앱에서 위치 공유를 끄거나 동의를 취소하거나 연결을 해제할 수 있고, 휴대폰 설정에서 위치 권한을 끌 수 있습니다."
        },
        "disputes": {
          "title": "손해배상과 분쟁",
          "body": "운영자가 위치정보법을 위반하여 손해를 입은 이용자는 배상을 청구할 수 있습니다. 협의가 이루어지지 않으면 개인정보 분쟁조정위원회에 조정을 신청할 수 있습니다."
        }
      }
    },
    "guardianConsent": {
      "personalData": {
        "title": "아이의 개인정보",
        "body": "이름, 등·하원 기록, 알림용 기기 정보를 출석 확인과 알림에 써요. 보호자와, 보호자가 연결한 학원만 볼 수 있어요. 기기 정보는 로그아웃할 때까지, 등·하원 기록은 학원이 원생 기록을 지울 때까지 보관해요."
      },
      "location": {
        "title": "아이의 위치",
        "body": "출석 QR을 찍은 위치는 24시간 뒤 지워요. 위치 공유는 아이가 직접 켜거나 경보음을 울렸을 때만, 보호자에게 2시간 동안 돼요."
      },
      "withdrawal": {
        "title": "언제든 철회할 수 있어요",
        "body": "연결을 해제하면 동의도 철회돼요. 동의하지 않아도 교육비 관리는 쓸 수 있어요."
      },
      "statement": "{{childName}} 학생의 법정대리인으로서 개인정보와 위치정보 이용에 동의해요"
    }
  },
  "en": {
    "effectiveDate": "Effective {{date}}",
    "changes": {
      "academyRecords": {
        "title": "What academies record",
        "body": "Students' contacts and birth dates, absence reports, kiosks, and what each staff role can see."
      },
      "retention": {
        "title": "What stays after you leave",
        "body": "Payment ledgers for 5 years, a hash of your email for 1 year to prevent abuse, and your name in an academy's change record."
      },
      "suspension": {
        "title": "Suspension",
        "body": "An account that breaks the terms can be suspended."
      }
    },
    "contact": {
      "title": "Contact",
      "email": "The operator, privacy officer and location information officer:\n{{email}}",
      "storeListing": "Our name and contact details are in the app's store listing."
    },
    "terms": {
      "title": "Terms of service",
      "summary": "Hakwongil gathers information about academies. You enroll with and pay the academy directly.",
      "sections": {
        "service": {
          "title": "The service",
          "body": "These terms set out the rights and duties between you and the operator of Hakwongil (\"we\"). The app provides academy search and comparison, spending records, attendance alerts, messages from academies and safety tools, free of charge. We are not a party to any enrollment and collect no tuition."
        },
        "accounts": {
          "title": "Accounts",
          "body": "Search and comparison need no account. Anyone aged 14 or older can sign up by email. A child under 14 can use the app only with a pairing code issued by a consenting legal guardian. Keep sign-in codes to yourself, and give a pairing or invite code only to the person it is for."
        },
        "accuracy": {
          "title": "Accuracy of listings",
          "body": "Listings come from public data and from directors, and may differ from reality. Totals, averages, refund figures and tax hints are estimates. Confirm details with the academy before you enroll. You can report wrong information on the academy's page."
        },
        "directors": {
          "title": "Duties of directors and staff",
          "body": "A director may verify only an academy that they run, and must collect student records lawfully. The director manages staff roles and kiosks, and everyone at the academy may use student records only to run it. The app records invoices and payments but moves no money, and its receipt is not a cash receipt for tax purposes. Editing tuition here does not register it with the education office. A learning report may be drafted by generative AI and is then labeled as such. The director must check it before sending."
        },
        "posts": {
          "title": "Posts",
          "body": "You keep the rights to your posts and allow us to show them in the app. False claims, abuse, hateful or obscene content, advertising and other people's personal data are not allowed. You can report a post or block its author. We may hide a post that breaks these terms, and may hide one for up to 30 days while we examine a rights complaint."
        },
        "suspension": {
          "title": "Suspension and limits",
          "body": "We may suspend the posts, inquiries and reports of an account that breaks these terms. You can write one review for each academy, and the number of posts and inquiries is limited. A suspension and these limits still apply if you delete your account and sign up with the same email within a year. To object, write to the contact below."
        },
        "safety": {
          "title": "Safety tools and liability",
          "body": "Alerts and positions can be late or missing because of the network, the battery or phone settings. The safety tools do not replace emergency services: call 112 or 119 in an emergency. We are liable under the law for damage that we cause intentionally or negligently."
        },
        "termination": {
          "title": "Leaving, changes and disputes",
          "body": "You can delete your account at any time in More, under My Info. When these terms change, the app shows the changes and their effective date, and asks you to accept them. Changed terms apply to you only once you accept; to decline, sign out or delete your account. The law of the Republic of Korea applies, and its Civil Procedure Act determines the court."
        }
      }
    },
    "privacy": {
      "title": "Privacy policy",
      "summary": "We collect only what the app needs, and never sell it or use it for ads. When you leave, we erase all but the records named below.",
      "sections": {
        "collection": {
          "title": "What we collect and why",
          "body": "• Sign-in: email, name or nickname, role, language and your acceptance of the terms\n• Optional: your and your child's phone numbers, and neighborhood\n• Family: children's names and grades, schedules and fees, absence reports and their reasons, alarms and consent records\n• Location: a scan's coordinates, and the position that a student shares\n• Student records: name, school, grade, birth date, student and guardian contacts, attendance number, attendance, notices, scores, reports, inquiries and the academy's private notes\n• Payment ledger: invoices, payments, refunds, receipts and the academy's bank account\n• Running an academy: staff names, roles and classes, kiosk names and times of use, and a record of who changed what and when\n• Director verification: business number, representative, opening date and the academy's address\n• Use of the app: favorites, your private academy notes, comparison, posts, blocks, reports of posts and listings, push token, device name, a random installation ID and access logs\n• Preventing abuse: suspensions, and a hash of your email made with a secret key, stored when you post, inquire, report a listing or are suspended\nYou may refuse, and can then still use what needs no account, such as search and comparison."
        },
        "retention": {
          "title": "Retention and erasure",
          "body": "• Account data: erased from our database as soon as you delete the account\n• A shared position: erased when sharing ends\n• A scan's coordinates: 24 hours\n• Notifications and alarms: 90 days\n• A report on a listing: until it is settled or you delete your account\n• The hash of your email: as long as your review or suspension exists, and about a day for the other posting limits\n• Student records: until the academy deletes them, or 30 days after its account closes. What a family received from a closed account stays until they unlink\n• The payment ledger, with the student's name and birth date: 5 years from the last payment or invoice, under the Academy Act. Until then an open academy cannot delete a student who has paid, so their other records stay too\nA new owner takes over the records, and families are told."
        },
        "afterDeletion": {
          "title": "What stays after you delete your account",
          "body": "• A child with another guardian, and an academy's student records and ledger stay, unlinked from you.\n• Posts stay without an author, unless you choose to delete them.\n• Reports of posts stay without their sender.\n• Receipts and an academy's record of changes to fees, staff and family links keep the name of who acted, and the time.\n• Our record of a suspension keeps your name or nickname, the reason and the time.\n• The hash of your email stays for up to 1 year, only to enforce a suspension and posting limits, such as one review for each academy. The address itself is not kept."
        },
        "recipients": {
          "title": "Who can see it",
          "body": "Linked guardians see a child's records and each other's names, and a paired child sees their guardians' names and phone numbers. An academy sees the inquiries and absence reports you send it and, for a child linked to it, their attendance and the child's and guardian's names, never your household spending or your own notes. Its owner and managers see all of its students' records, and the owner can export them to a file. Instructors see only their own classes, without payments or private notes. Families never see an academy's private notes. A kiosk shows the given name of the student whose number is typed. We read reports of posts and listings, and a listing's owner, even one verified later, sees its unsettled reports without their senders. Reviews and Q&A are public, with your name or nickname, and a review shows whether your child is on that academy's roster. We disclose nothing else unless the law requires it."
        },
        "processors": {
          "title": "Outside services and transfers abroad",
          "body": "Our mail server receives your address and the text of each mail, to deliver codes, consent forms and any alarm that did not reach you by push, and the National Tax Service receives a director's business details for verification. If you turn pushes on, Apple or Google in the United States receives the push token and the text of each push. Notifications also appear in the app without pushes."
        },
        "children": {
          "title": "Children under 14",
          "body": "A child's phone is paired only after a legal guardian consents, and we ask the child for no email address. We email the consent form to the guardian, who confirms it once for each child with the code in that email. We record who consented, to what, how and when, and any withdrawal. On the child's screen a guardian can view, correct or delete the data, or withdraw consent, at any time."
        },
        "security": {
          "title": "Security and permissions",
          "body": "The server stores sign-in codes, pairing codes and session tokens only as hashes, and checks access on every request. The app has no advertising or analytics tools. Camera (QR codes), location (nearby search, check-in, sharing) and notification permissions are optional; other features work without them."
        },
        "rights": {
          "title": "Your rights and contact",
          "body": "You can view and correct your data, or delete your account, in My Info. For other requests, such as suspending processing, write to our privacy officer at the contact below. You can also call the Personal Information Infringement Report Center (118) or the Dispute Mediation Committee (1833-6972)."
        }
      }
    },
    "location": {
      "title": "Location terms",
      "summary": "Only the student can turn sharing on, with the switch or the alarm. Only linked guardians see it, and it ends 2 hours later.",
      "sections": {
        "purposes": {
          "title": "How location is used",
          "body": "• Nearby search: the distance to each academy (the position is not stored)\n• Check-in: whether a scan is within 150 m of the entrance\n• Sharing: a student's position, sent to guardians every 60 seconds\n• Entrance setup: a director marks the academy's entrance\nThese services are free. Your carrier's data charges apply."
        },
        "consent": {
          "title": "Consent",
          "body": "We use the location of a child under 14 only after a legal guardian consents. Sharing also needs the student's own consent. After that consent, sounding the alarm also turns sharing on, or restarts its 2 hours. A guardian can ask for it but can never turn it on."
        },
        "disclosure": {
          "title": "Recipients and notice",
          "body": "A shared position goes only to linked guardians, so that they can check on the student's safety. The student sees who viewed it and when. A scan's coordinates are shown to nobody, including guardians and the academy."
        },
        "retention": {
          "title": "Retention",
          "body": "While sharing is on we keep only the last position, and erase it when sharing is turned off or after 2 hours. A scan's coordinates are erased after 24 hours; only the distance remains. Records of sharing and its viewers under Article 16 of the Location Information Act hold no coordinates and are kept for 6 months. Withdrawing consent, unpairing or deleting the account erases them at once."
        },
        "rights": {
          "title": "Rights of users and guardians",
          "body": "You and your legal guardian can withdraw consent, pause the service, or ask to inspect and correct its records at any time. You can turn sharing off, withdraw consent or unpair in the app, or remove the location permission in your phone's settings."
        },
        "disputes": {
          "title": "Damages and disputes",
          "body": "You can claim damages if we breach the Location Information Act. If we cannot agree, you can apply to the Personal Information Dispute Mediation Committee."
        }
      }
    },
    "guardianConsent": {
      "personalData": {
        "title": "Personal data",
        "body": "Name, attendance and a push token are used for check-in and alerts, seen only by guardians and linked academies. The token is kept until sign-out, and attendance as long as the academy's student record."
      },
      "location": {
        "title": "Location",
        "body": "A scan's position is erased after 24 hours. Only your child can turn sharing on, with the switch or the alarm. Guardians then see it for 2 hours."
      },
      "withdrawal": {
        "title": "Withdraw at any time",
        "body": "Unpairing withdraws consent. You can track spending without it."
      },
      "statement": "As {{childName}}'s legal guardian, I consent to this use of their data and location"
    }
  }
};
