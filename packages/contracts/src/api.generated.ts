// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while the process runs. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while PostgreSQL answers and the instance is not draining. */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/capabilities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCapabilities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Emails a 6-digit, single-use code that is valid for 10 minutes. */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getUser"];
        put?: never;
        post?: never;
        /** Removes the account, its huddles, files and tokens, and anonymises its ledger. */
        delete: operations["deleteUser"];
        options?: never;
        head?: never;
        /** Changes the given fields. Turning `glassesLinked` off revokes every glasses token. */
        patch: operations["updateUser"];
        trace?: never;
    };
    "/me/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDeviceSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/devices/{deviceSessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revokeDeviceSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/glasses/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces the link code for the page at `/glasses`. Requires `glassesLinked`. */
        post: operations["createGlassesCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/glasses/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["linkGlasses"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/glasses/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getGlassesStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/advisors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAdvisors"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/advisors/{advisorId}/sample": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getVoiceSample"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists huddles by `lastActivityAt`, newest first. `query` searches titles and transcripts. */
        get: operations["listHuddles"];
        put?: never;
        /** Creates a huddle whose first turn is the topic. 402 below 1 credit. */
        post: operations["createHuddle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get: operations["getHuddle"];
        put?: never;
        post?: never;
        delete: operations["deleteHuddle"];
        options?: never;
        head?: never;
        patch: operations["renameHuddle"];
        trace?: never;
    };
    "/huddles/{huddleId}/pause": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Settles the started minute and discards what was not played. */
        post: operations["pauseHuddle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/resume": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes `clientId` the audio device under a new `epoch`. 402 without credit or paid time. */
        post: operations["resumeHuddle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/end": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Settles the huddle and queues its perspectives. */
        post: operations["endHuddle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/turns": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        /** Lists played and pending turns by `sequence`, 500 a page. */
        get: operations["listTurns"];
        put?: never;
        /** Stores a user turn, discards pending turns and starts a round whose id is the turn's. */
        post: operations["createTurn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/rounds": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Discards pending turns and starts a round without a user turn. */
        post: operations["createRound"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/audio": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Transcribes one audio chunk of at most 5 s. Repeat the call until it returns 200. */
        post: operations["transcribeChunk"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/turns/{turnId}/audio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSegmentAudio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/perspectives": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get: operations["getPerspectives"];
        put?: never;
        /** Queues the summaries again if `summaryStatus` is `failed`. */
        post: operations["retryPerspectives"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        get: operations["listAttachments"];
        put?: never;
        /** Stores a file and adds a user turn with the same id. An active huddle starts a round. */
        post: operations["createAttachment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/attachments/{attachmentId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                attachmentId: components["parameters"]["AttachmentId"];
            };
            cookie?: never;
        };
        get: operations["getAttachment"];
        put?: never;
        post?: never;
        delete: operations["deleteAttachment"];
        options?: never;
        head?: never;
        /** Marks an image as a diagram, or the reverse. */
        patch: operations["updateAttachment"];
        trace?: never;
    };
    "/huddles/{huddleId}/attachments/{attachmentId}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAttachmentContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/huddles/{huddleId}/attachments/{attachmentId}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Renders an image, or one page of a PDF, as JPEG. */
        get: operations["getAttachmentPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/credits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the balance, the packs and one page of the ledger, newest first. */
        get: operations["getCredits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/credits/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the ledger newest first, with each huddle's usage and refunds summed by reason. */
        get: operations["listCreditHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/credits/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Credits the pack that the payment verifier names, once per `paymentId`. */
        post: operations["confirmPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Error: {
            code: components["schemas"]["ErrorCode"];
            /** @description For developers. The app maps `code` to its own text. */
            message: string;
        };
        /** @enum {string} */
        ErrorCode: "invalid_request" | "invalid_email" | "invalid_code" | "unauthorized" | "not_found" | "id_conflict" | "rate_limited" | "body_too_large" | "out_of_credits" | "stale_epoch" | "huddle_not_active" | "late_audio_limit" | "unsupported_audio" | "speech_unavailable" | "purchases_unavailable" | "payment_rejected" | "glasses_not_linked" | "attachment_limit" | "unsupported_file_type" | "file_too_large" | "file_too_complex" | "password_required" | "damaged_file" | "empty_file" | "unsupported_encoding" | "storage_full" | "unavailable" | "internal";
        Email: string;
        SignInCode: string;
        /** @description An empty name removes it. */
        DisplayName: string;
        /** Format: double */
        VoiceSpeed: number;
        Topic: string;
        Title: string;
        TurnText: string;
        SearchQuery: string;
        /** @description Unique per app launch or browser tab. */
        ClientId: string;
        /** @description Increases whenever the huddle becomes active or changes its audio device. */
        Epoch: number;
        /**
         * @default asc
         * @enum {string}
         */
        SortOrder: "asc" | "desc";
        Capabilities: {
            transcription: boolean;
            voice: boolean;
            vision: boolean;
            purchases: boolean;
        };
        /** @enum {string} */
        DeviceKind: "phone" | "web" | "car" | "glasses";
        SignInCodeRequest: {
            email: components["schemas"]["Email"];
        };
        SignInRequest: {
            email: components["schemas"]["Email"];
            code: components["schemas"]["SignInCode"];
            deviceKind: components["schemas"]["DeviceKind"];
            deviceName?: string;
        };
        SignInResult: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            /** @description The normalised email address. */
            authSubject: string;
            displayName?: components["schemas"]["DisplayName"];
            creditBalance: number;
            /** Format: date-time */
            createdAt: string;
            settings: components["schemas"]["Settings"];
        };
        Settings: {
            voiceSpeed: components["schemas"]["VoiceSpeed"];
            openMic: boolean;
            textOnly: boolean;
            glassesLinked: boolean;
        };
        SettingsUpdate: {
            voiceSpeed?: components["schemas"]["VoiceSpeed"];
            openMic?: boolean;
            textOnly?: boolean;
            glassesLinked?: boolean;
        };
        UserUpdate: {
            displayName?: components["schemas"]["DisplayName"];
            settings?: components["schemas"]["SettingsUpdate"];
        };
        DeviceSession: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["DeviceKind"];
            name: string;
            /** Format: date-time */
            lastSeenAt: string;
            isCurrent: boolean;
        };
        DeviceSessionList: {
            devices: components["schemas"]["DeviceSession"][];
        };
        GlassesCode: {
            code: string;
            expiresInSeconds: number;
        };
        GlassesLinkRequest: {
            code: string;
        };
        GlassesLink: {
            token: string;
        };
        GlassesStatus: {
            creditBalance: number;
            huddle?: components["schemas"]["GlassesHuddle"];
        };
        GlassesHuddle: {
            title: string;
            status: components["schemas"]["HuddleStatus"];
            secondsUsed: number;
            advisorId?: components["schemas"]["AdvisorId"];
            /** @description Set with `advisorId` while an advisor speaks. */
            advisorName?: string;
        };
        /** @enum {string} */
        AdvisorId: "skeptic" | "builder" | "strategist" | "humanist" | "explorer";
        /** @enum {string} */
        Speaker: "user" | "skeptic" | "builder" | "strategist" | "humanist" | "explorer";
        Advisor: {
            id: components["schemas"]["AdvisorId"];
            name: string;
            stance: string;
            order: number;
        };
        AdvisorList: {
            advisors: components["schemas"]["Advisor"][];
        };
        /** @enum {string} */
        Goal: "explore" | "solve" | "learn" | "prepare";
        /** @enum {string} */
        HuddleStatus: "active" | "paused" | "ended";
        /**
         * @description `other_device` occurs only in the `paused` event for the previous audio device.
         *     `other_huddle` means that the user started or resumed a different huddle.
         * @enum {string}
         */
        PauseReason: "user" | "background" | "idle" | "interruption" | "disconnected" | "out_of_credits" | "panel_unavailable" | "other_device" | "other_huddle";
        /** @enum {string} */
        SummaryStatus: "none" | "pending" | "ready" | "failed";
        Huddle: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            topic: string;
            goal?: components["schemas"]["Goal"];
            title: string;
            status: components["schemas"]["HuddleStatus"];
            pauseReason?: components["schemas"]["PauseReason"];
            summaryStatus: components["schemas"]["SummaryStatus"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastActivityAt: string;
            /**
             * Format: date-time
             * @description Set only in the `status` event of a deletion.
             */
            deletedAt?: string;
            /** @description Active time when this value was sent, the running stretch included. */
            secondsUsed: number;
            chargedMinutes: number;
            epoch: components["schemas"]["Epoch"];
            clientId?: components["schemas"]["ClientId"];
            deviceKind?: components["schemas"]["DeviceKind"];
            /** @description Increases with every change. Clients ignore a lower one. */
            version: number;
        };
        HuddlePage: {
            huddles: components["schemas"]["Huddle"][];
            nextCursor: string | null;
        };
        HuddleCreation: {
            /** Format: uuid */
            id: string;
            clientId: components["schemas"]["ClientId"];
            topic: components["schemas"]["Topic"];
            goal?: components["schemas"]["Goal"];
            /**
             * @description `active` by default. A paused huddle takes uploads free of charge.
             * @enum {string}
             */
            initialStatus?: "active" | "paused";
        };
        HuddleUpdate: {
            title: components["schemas"]["Title"];
        };
        /**
         * @description Cumulative: every earlier pending turn of the round was played in full, and playback of the
         *     first `segmentCount` segments of `turnId` has started.
         */
        PlaybackPosition: {
            /** Format: uuid */
            turnId: string;
            segmentCount: number;
        };
        /** @description With `epoch`, a device that lost the huddle gets 409 and changes nothing. */
        PauseRequest: {
            epoch?: components["schemas"]["Epoch"];
            /** @enum {string} */
            reason?: "user" | "background" | "idle" | "interruption";
            playbackPosition?: components["schemas"]["PlaybackPosition"];
        };
        /** @description With `epoch`, a device that lost the huddle gets 409 and changes nothing. */
        EndRequest: {
            epoch?: components["schemas"]["Epoch"];
            playbackPosition?: components["schemas"]["PlaybackPosition"];
        };
        /**
         * @description An automatic resume sends `expectedEpoch` and gets 409 if another client has resumed since,
         *     or if the huddle has ended or was paused for another huddle. If the last turn is the user's,
         *     resuming starts a round.
         */
        ResumeRequest: {
            clientId: components["schemas"]["ClientId"];
            expectedEpoch?: components["schemas"]["Epoch"];
            playbackPosition?: components["schemas"]["PlaybackPosition"];
        };
        /** @enum {string} */
        TurnSource: "voice" | "typed";
        /**
         * @description A user turn is `played` from the start. An advisor turn is `pending` until its last segment
         *     starts. Discarding cuts it to its played segments and makes it `played`, or `discarded` if
         *     it has none. `played` and `discarded` are final.
         * @enum {string}
         */
        TurnStatus: "pending" | "played" | "discarded";
        Turn: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            huddleId: string;
            /** Format: uuid */
            roundId: string;
            /** @description Orders the turns of a huddle. May have gaps. */
            sequence: number;
            speaker: components["schemas"]["Speaker"];
            /** @description The user's words, or the advisor's played segments. */
            text: string;
            /** @description The segments so far. Empty for a user turn. */
            segments: string[];
            playedSegmentCount: number;
            status: components["schemas"]["TurnStatus"];
            /** @description No further segment will arrive. */
            isComplete: boolean;
            /** @description The floor returns to the user after this turn. */
            isLastInRound: boolean;
            source: components["schemas"]["TurnSource"];
            /** @description Path of an advisor turn's audio, without `segment`. */
            audioUrl?: string;
            /** Format: uuid */
            replyToTurnId?: string;
            askedAdvisorId?: components["schemas"]["AdvisorId"];
            /**
             * Format: uuid
             * @description Set on a user turn that shares a file. Its text is empty.
             */
            attachmentId?: string;
            /** Format: date-time */
            createdAt: string;
        };
        TurnPage: {
            turns: components["schemas"]["Turn"][];
            nextCursor: string | null;
        };
        TurnCreation: {
            /** Format: uuid */
            id: string;
            epoch: components["schemas"]["Epoch"];
            text: components["schemas"]["TurnText"];
            source: components["schemas"]["TurnSource"];
            advisorId?: components["schemas"]["AdvisorId"];
            playbackPosition?: components["schemas"]["PlaybackPosition"];
        };
        RoundCreation: {
            /** Format: uuid */
            id: string;
            epoch: components["schemas"]["Epoch"];
            /**
             * @description `skip` cuts the turn at `playbackPosition` and regenerates the rest of its round.
             * @enum {string}
             */
            reason: "continue" | "skip";
            playbackPosition?: components["schemas"]["PlaybackPosition"];
        };
        Round: {
            /** Format: uuid */
            id: string;
            /** @description False when the skipped turn was the last of its round. */
            hasReplies: boolean;
        };
        Transcription: {
            text: string;
        };
        PerspectiveSummary: {
            advisorId: components["schemas"]["AdvisorId"];
            summary: string;
            hasSpoken: boolean;
            /** Format: date-time */
            generatedAt: string;
        };
        DiscussionPoint: {
            text: string;
            turnIds: string[];
            /** @description The speaker of each of `turnIds`. */
            advisorIds: components["schemas"]["AdvisorId"][];
        };
        Perspectives: {
            summaries: components["schemas"]["PerspectiveSummary"][];
            disagreements: components["schemas"]["DiscussionPoint"][];
            openQuestions: components["schemas"]["DiscussionPoint"][];
        };
        /** @enum {string} */
        AttachmentKind: "image" | "document" | "diagram" | "whiteboard";
        /**
         * @default thumbnail
         * @enum {string}
         */
        PreviewSize: "thumbnail" | "large";
        /** @description In bytes. */
        ImageSize: number;
        /** @description In bytes. */
        DocumentSize: number;
        Attachment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            huddleId: string;
            kind: components["schemas"]["AttachmentKind"];
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            pageCount?: number;
            /** @description False for an image and for a PDF without a text layer. */
            hasText: boolean;
            /** @description Only in `getAttachment`. */
            extractedText?: string;
            /** Format: date-time */
            createdAt: string;
        };
        Attachments: components["schemas"]["Attachment"][];
        AttachmentList: {
            attachments: components["schemas"]["Attachments"];
        };
        AttachmentUpdate: {
            /** @enum {string} */
            kind: "image" | "diagram";
        };
        CreditPack: {
            id: string;
            credits: number;
            priceMinor: number;
            currency: string;
        };
        /** @enum {string} */
        LedgerReason: "purchase" | "usage" | "refund";
        LedgerEntry: {
            /** Format: uuid */
            id: string;
            delta: number;
            reason: components["schemas"]["LedgerReason"];
            /** Format: uuid */
            huddleId?: string;
            /** @description Only in the history, and only while the huddle exists. */
            huddleTitle?: string;
            paymentId?: string;
            /** Format: date-time */
            createdAt: string;
        };
        Credits: {
            balance: number;
            packs: components["schemas"]["CreditPack"][];
            ledgerEntries: components["schemas"]["LedgerEntry"][];
            nextCursor: string | null;
        };
        CreditHistoryPage: {
            entries: components["schemas"]["LedgerEntry"][];
            nextCursor: string | null;
        };
        PaymentConfirmation: {
            paymentId: string;
        };
        Purchase: {
            balance: number;
            credits: number;
            /** @description An earlier call credited this payment. */
            isDuplicate: boolean;
        };
        /** @description `turn` and `paused` go to the audio device. The others go to every device of the user. */
        ServerEvents: {
            turn: components["schemas"]["Turn"];
            speaker: components["schemas"]["SpeakerEvent"];
            status: components["schemas"]["Huddle"];
            credits: components["schemas"]["CreditsEvent"];
            paused: components["schemas"]["PausedEvent"];
            account: components["schemas"]["AccountEvent"];
        };
        SpeakerEvent: {
            /** Format: uuid */
            huddleId: string;
            speaker: components["schemas"]["Speaker"];
        };
        CreditsEvent: {
            balance: number;
        };
        PausedEvent: {
            /** Format: uuid */
            huddleId: string;
            epoch: components["schemas"]["Epoch"];
            reason: components["schemas"]["PauseReason"];
        };
        /** @description The user's name, settings or devices changed. Reload them. */
        AccountEvent: {
            /** Format: uuid */
            userId: string;
        };
        /** @description The server acknowledges each with an `EventAck`. */
        ClientEvents: {
            joinHuddle: components["schemas"]["JoinHuddleEvent"];
            reportPlayback: components["schemas"]["PlaybackEvent"];
            interruptTurn: components["schemas"]["PlaybackEvent"];
        };
        /** @description Makes this socket the audio device's. The server then emits each pending turn. */
        JoinHuddleEvent: {
            /** Format: uuid */
            huddleId: string;
            epoch: components["schemas"]["Epoch"];
        };
        PlaybackEvent: {
            /** Format: uuid */
            huddleId: string;
            epoch: components["schemas"]["Epoch"];
            playbackPosition: components["schemas"]["PlaybackPosition"];
            /** @description Playback has stopped and the user has the floor. */
            isFinished?: boolean;
        };
        EventAck: {
            error?: components["schemas"]["Error"];
        };
    };
    responses: {
        /** @description The request failed. */
        Failure: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description The user. */
        UserResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["User"];
            };
        };
        /** @description The huddle. */
        HuddleResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Huddle"];
            };
        };
        /** @description The attachment. */
        AttachmentResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Attachment"];
            };
        };
        /** @description Synthesized speech at normal speed. */
        Speech: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "audio/*": string;
            };
        };
    };
    parameters: {
        HuddleId: string;
        AttachmentId: string;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Error = components['schemas']['Error'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Email = components['schemas']['Email'];
export type SignInCode = components['schemas']['SignInCode'];
export type DisplayName = components['schemas']['DisplayName'];
export type VoiceSpeed = components['schemas']['VoiceSpeed'];
export type Topic = components['schemas']['Topic'];
export type Title = components['schemas']['Title'];
export type TurnText = components['schemas']['TurnText'];
export type SearchQuery = components['schemas']['SearchQuery'];
export type ClientId = components['schemas']['ClientId'];
export type Epoch = components['schemas']['Epoch'];
export type SortOrder = components['schemas']['SortOrder'];
export type Capabilities = components['schemas']['Capabilities'];
export type DeviceKind = components['schemas']['DeviceKind'];
export type SignInCodeRequest = components['schemas']['SignInCodeRequest'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignInResult = components['schemas']['SignInResult'];
export type User = components['schemas']['User'];
export type Settings = components['schemas']['Settings'];
export type SettingsUpdate = components['schemas']['SettingsUpdate'];
export type UserUpdate = components['schemas']['UserUpdate'];
export type DeviceSession = components['schemas']['DeviceSession'];
export type DeviceSessionList = components['schemas']['DeviceSessionList'];
export type GlassesCode = components['schemas']['GlassesCode'];
export type GlassesLinkRequest = components['schemas']['GlassesLinkRequest'];
export type GlassesLink = components['schemas']['GlassesLink'];
export type GlassesStatus = components['schemas']['GlassesStatus'];
export type GlassesHuddle = components['schemas']['GlassesHuddle'];
export type AdvisorId = components['schemas']['AdvisorId'];
export type Speaker = components['schemas']['Speaker'];
export type Advisor = components['schemas']['Advisor'];
export type AdvisorList = components['schemas']['AdvisorList'];
export type Goal = components['schemas']['Goal'];
export type HuddleStatus = components['schemas']['HuddleStatus'];
export type PauseReason = components['schemas']['PauseReason'];
export type SummaryStatus = components['schemas']['SummaryStatus'];
export type Huddle = components['schemas']['Huddle'];
export type HuddlePage = components['schemas']['HuddlePage'];
export type HuddleCreation = components['schemas']['HuddleCreation'];
export type HuddleUpdate = components['schemas']['HuddleUpdate'];
export type PlaybackPosition = components['schemas']['PlaybackPosition'];
export type PauseRequest = components['schemas']['PauseRequest'];
export type EndRequest = components['schemas']['EndRequest'];
export type ResumeRequest = components['schemas']['ResumeRequest'];
export type TurnSource = components['schemas']['TurnSource'];
export type TurnStatus = components['schemas']['TurnStatus'];
export type Turn = components['schemas']['Turn'];
export type TurnPage = components['schemas']['TurnPage'];
export type TurnCreation = components['schemas']['TurnCreation'];
export type RoundCreation = components['schemas']['RoundCreation'];
export type Round = components['schemas']['Round'];
export type Transcription = components['schemas']['Transcription'];
export type PerspectiveSummary = components['schemas']['PerspectiveSummary'];
export type DiscussionPoint = components['schemas']['DiscussionPoint'];
export type Perspectives = components['schemas']['Perspectives'];
export type AttachmentKind = components['schemas']['AttachmentKind'];
export type PreviewSize = components['schemas']['PreviewSize'];
export type ImageSize = components['schemas']['ImageSize'];
export type DocumentSize = components['schemas']['DocumentSize'];
export type Attachment = components['schemas']['Attachment'];
export type Attachments = components['schemas']['Attachments'];
export type AttachmentList = components['schemas']['AttachmentList'];
export type AttachmentUpdate = components['schemas']['AttachmentUpdate'];
export type CreditPack = components['schemas']['CreditPack'];
export type LedgerReason = components['schemas']['LedgerReason'];
export type LedgerEntry = components['schemas']['LedgerEntry'];
export type Credits = components['schemas']['Credits'];
export type CreditHistoryPage = components['schemas']['CreditHistoryPage'];
export type PaymentConfirmation = components['schemas']['PaymentConfirmation'];
export type Purchase = components['schemas']['Purchase'];
export type ServerEvents = components['schemas']['ServerEvents'];
export type SpeakerEvent = components['schemas']['SpeakerEvent'];
export type CreditsEvent = components['schemas']['CreditsEvent'];
export type PausedEvent = components['schemas']['PausedEvent'];
export type AccountEvent = components['schemas']['AccountEvent'];
export type ClientEvents = components['schemas']['ClientEvents'];
export type JoinHuddleEvent = components['schemas']['JoinHuddleEvent'];
export type PlaybackEvent = components['schemas']['PlaybackEvent'];
export type EventAck = components['schemas']['EventAck'];
export type ResponseFailure = components['responses']['Failure'];
export type ResponseUserResult = components['responses']['UserResult'];
export type ResponseHuddleResult = components['responses']['HuddleResult'];
export type ResponseAttachmentResult = components['responses']['AttachmentResult'];
export type ResponseSpeech = components['responses']['Speech'];
export type ParameterHuddleId = components['parameters']['HuddleId'];
export type ParameterAttachmentId = components['parameters']['AttachmentId'];
export type ParameterCursor = components['parameters']['Cursor'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Alive. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ready. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getCapabilities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The optional services of this server. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Capabilities"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description Sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description A new device session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The token is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["UserResult"];
            default: components["responses"]["Failure"];
        };
    };
    deleteUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            200: components["responses"]["UserResult"];
            default: components["responses"]["Failure"];
        };
    };
    listDeviceSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in devices, most recently seen first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceSessionList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    revokeDeviceSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                deviceSessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    createGlassesCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A short-lived, single-use code. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GlassesCode"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    linkGlasses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GlassesLinkRequest"];
            };
        };
        responses: {
            /** @description A token that is valid for `GET /glasses/status` only. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GlassesLink"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getGlassesStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The status of the most recently active huddle. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GlassesStatus"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listAdvisors: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The five advisors in panel order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdvisorList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getVoiceSample: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                advisorId: components["schemas"]["AdvisorId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Speech"];
            default: components["responses"]["Failure"];
        };
    };
    listHuddles: {
        parameters: {
            query?: {
                query?: components["schemas"]["SearchQuery"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HuddlePage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    createHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HuddleCreation"];
            };
        };
        responses: {
            200: components["responses"]["HuddleResult"];
            default: components["responses"]["Failure"];
        };
    };
    getHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["HuddleResult"];
            default: components["responses"]["Failure"];
        };
    };
    deleteHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Hidden at once. A job removes its rows and files. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    renameHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HuddleUpdate"];
            };
        };
        responses: {
            200: components["responses"]["HuddleResult"];
            default: components["responses"]["Failure"];
        };
    };
    pauseHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PauseRequest"];
            };
        };
        responses: {
            200: components["responses"]["HuddleResult"];
            default: components["responses"]["Failure"];
        };
    };
    resumeHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResumeRequest"];
            };
        };
        responses: {
            200: components["responses"]["HuddleResult"];
            default: components["responses"]["Failure"];
        };
    };
    endHuddle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EndRequest"];
            };
        };
        responses: {
            200: components["responses"]["HuddleResult"];
            default: components["responses"]["Failure"];
        };
    };
    listTurns: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                order?: components["schemas"]["SortOrder"];
            };
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TurnPage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    createTurn: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TurnCreation"];
            };
        };
        responses: {
            /** @description The stored turn. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Turn"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    createRound: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoundCreation"];
            };
        };
        responses: {
            /** @description The round. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Round"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    transcribeChunk: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    utteranceId: string;
                    chunkIndex: number;
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The chunk's text, which is empty if it holds no words. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Transcription"];
                };
            };
            /** @description The transcriber failed and a job retries. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getSegmentAudio: {
        parameters: {
            query?: {
                /** @description Index into the turn's `segments`. */
                segment?: number;
            };
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                turnId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Speech"];
            default: components["responses"]["Failure"];
        };
    };
    getPerspectives: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The latest summaries. The huddle's `summaryStatus` says whether newer ones are due. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Perspectives"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    retryPerspectives: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Accepted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    listAttachments: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The attachments, oldest first, without `extractedText`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttachmentList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    createAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    kind?: components["schemas"]["AttachmentKind"];
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            200: components["responses"]["AttachmentResult"];
            default: components["responses"]["Failure"];
        };
    };
    getAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                attachmentId: components["parameters"]["AttachmentId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["AttachmentResult"];
            default: components["responses"]["Failure"];
        };
    };
    deleteAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                attachmentId: components["parameters"]["AttachmentId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Removed, with its turn. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    updateAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                attachmentId: components["parameters"]["AttachmentId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AttachmentUpdate"];
            };
        };
        responses: {
            200: components["responses"]["AttachmentResult"];
            default: components["responses"]["Failure"];
        };
    };
    getAttachmentContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                attachmentId: components["parameters"]["AttachmentId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The stored file. */
            200: {
                headers: {
                    "Content-Disposition": string;
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getAttachmentPreview: {
        parameters: {
            query?: {
                page?: number;
                size?: components["schemas"]["PreviewSize"];
            };
            header?: never;
            path: {
                huddleId: components["parameters"]["HuddleId"];
                attachmentId: components["parameters"]["AttachmentId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The preview. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getCredits: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The credits. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credits"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listCreditHistory: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreditHistoryPage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    confirmPayment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaymentConfirmation"];
            };
        };
        responses: {
            /** @description The balance after the purchase. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Purchase"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
}
