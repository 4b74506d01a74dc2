openapi: 3.0.3
info:
  title: Quintet API
  version: 0.1.0
  description: |
    The client supplies the `id` of whatever it creates, so every retry is idempotent.
    Another user's resource is 404. Every failure is an `Error`.

    Live events use socket.io (WebSocket transport, `{token}` in the handshake's `auth`).
    `ServerEvents` and `ClientEvents` map each event name to its payload.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Succeeds while the process runs.
      security: []
      responses:
        '204': { description: Alive. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Succeeds while PostgreSQL answers and the instance is not draining.
      security: []
      responses:
        '204': { description: Ready. }
        default: { $ref: '#/components/responses/Failure' }
  /capabilities:
    get:
      operationId: getCapabilities
      responses:
        '200':
          description: The optional services of this server.
          content: { application/json: { schema: { $ref: '#/components/schemas/Capabilities' } } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Emails a 6-digit, single-use code that is valid for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '204': { description: Sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: A new device session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getUser
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUser
      summary: Changes the given fields. Turning `glassesLinked` off revokes every glasses token.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUser
      summary: Removes the account, its huddles, files and tokens, and anonymises its ledger.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /me/devices:
    get:
      operationId: listDeviceSessions
      responses:
        '200':
          description: The signed-in devices, most recently seen first.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DeviceSessionList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/devices/{deviceSessionId}:
    delete:
      operationId: revokeDeviceSession
      parameters:
        - {
            name: deviceSessionId,
            in: path,
            required: true,
            schema: { type: string, format: uuid },
          }
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Failure' }

  /glasses/code:
    post:
      operationId: createGlassesCode
      summary: Replaces the link code for the page at `/glasses`. Requires `glassesLinked`.
      responses:
        '200':
          description: A short-lived, single-use code.
          content: { application/json: { schema: { $ref: '#/components/schemas/GlassesCode' } } }
        default: { $ref: '#/components/responses/Failure' }
  /glasses/link:
    post:
      operationId: linkGlasses
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/GlassesLinkRequest' } } }
      responses:
        '200':
          description: A token that is valid for `GET /glasses/status` only.
          content: { application/json: { schema: { $ref: '#/components/schemas/GlassesLink' } } }
        default: { $ref: '#/components/responses/Failure' }
  /glasses/status:
    get:
      operationId: getGlassesStatus
      security:
        - glassesToken: []
      responses:
        '200':
          description: The status of the most recently active huddle.
          content: { application/json: { schema: { $ref: '#/components/schemas/GlassesStatus' } } }
        default: { $ref: '#/components/responses/Failure' }

  /advisors:
    get:
      operationId: listAdvisors
      responses:
        '200':
          description: The five advisors in panel order.
          content: { application/json: { schema: { $ref: '#/components/schemas/AdvisorList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /advisors/{advisorId}/sample:
    get:
      operationId: getVoiceSample
      parameters:
        - {
            name: advisorId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/AdvisorId' },
          }
      responses:
        '200': { $ref: '#/components/responses/Speech' }
        default: { $ref: '#/components/responses/Failure' }

  /huddles:
    get:
      operationId: listHuddles
      summary: Lists huddles by `lastActivityAt`, newest first. `query` searches titles and transcripts.
      parameters:
        - { name: query, in: query, schema: { $ref: '#/components/schemas/SearchQuery' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/HuddlePage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createHuddle
      summary: Creates a huddle whose first turn is the topic. 402 below 1 credit.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HuddleCreation' } } }
      responses:
        '200': { $ref: '#/components/responses/HuddleResult' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    get:
      operationId: getHuddle
      responses:
        '200': { $ref: '#/components/responses/HuddleResult' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: renameHuddle
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HuddleUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/HuddleResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteHuddle
      responses:
        '204': { description: Hidden at once. A job removes its rows and files. }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/pause:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    post:
      operationId: pauseHuddle
      summary: Settles the started minute and discards what was not played.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/PauseRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/HuddleResult' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/resume:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    post:
      operationId: resumeHuddle
      summary: Makes `clientId` the audio device under a new `epoch`. 402 without credit or paid time.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResumeRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/HuddleResult' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/end:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    post:
      operationId: endHuddle
      summary: Settles the huddle and queues its perspectives.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/EndRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/HuddleResult' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/turns:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    get:
      operationId: listTurns
      summary: Lists played and pending turns by `sequence`, 500 a page.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - { name: order, in: query, schema: { $ref: '#/components/schemas/SortOrder' } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TurnPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTurn
      summary: Stores a user turn, discards pending turns and starts a round whose id is the turn's.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TurnCreation' } } }
      responses:
        '200':
          description: The stored turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/rounds:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    post:
      operationId: createRound
      summary: Discards pending turns and starts a round without a user turn.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoundCreation' } } }
      responses:
        '200':
          description: The round.
          content: { application/json: { schema: { $ref: '#/components/schemas/Round' } } }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/audio:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    post:
      operationId: transcribeChunk
      summary: Transcribes one audio chunk of at most 5 s. Repeat the call until it returns 200.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [utteranceId, chunkIndex, file]
              properties:
                utteranceId: { type: string, format: uuid }
                chunkIndex: { type: integer, minimum: 0, maximum: 9999 }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The chunk's text, which is empty if it holds no words.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transcription' } } }
        '202': { description: The transcriber failed and a job retries. }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/turns/{turnId}/audio:
    get:
      operationId: getSegmentAudio
      parameters:
        - $ref: '#/components/parameters/HuddleId'
        - { name: turnId, in: path, required: true, schema: { type: string, format: uuid } }
        - name: segment
          in: query
          description: Index into the turn's `segments`.
          schema: { type: integer, minimum: 0, maximum: 999, default: 0 }
      responses:
        '200': { $ref: '#/components/responses/Speech' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/perspectives:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    get:
      operationId: getPerspectives
      responses:
        '200':
          description: The latest summaries. The huddle's `summaryStatus` says whether newer ones are due.
          content: { application/json: { schema: { $ref: '#/components/schemas/Perspectives' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: retryPerspectives
      summary: Queues the summaries again if `summaryStatus` is `failed`.
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/attachments:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
    get:
      operationId: listAttachments
      responses:
        '200':
          description: The attachments, oldest first, without `extractedText`.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttachmentList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAttachment
      summary: Stores a file and adds a user turn with the same id. An active huddle starts a round.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, file]
              properties:
                id: { type: string, format: uuid }
                kind: { $ref: '#/components/schemas/AttachmentKind' }
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/AttachmentResult' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/HuddleId'
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: getAttachment
      responses:
        '200': { $ref: '#/components/responses/AttachmentResult' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAttachment
      summary: Marks an image as a diagram, or the reverse.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttachmentUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/AttachmentResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAttachment
      responses:
        '204': { description: 'Removed, with its turn.' }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/attachments/{attachmentId}/content:
    get:
      operationId: getAttachmentContent
      parameters:
        - $ref: '#/components/parameters/HuddleId'
        - $ref: '#/components/parameters/AttachmentId'
      responses:
        '200':
          description: The stored file.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /huddles/{huddleId}/attachments/{attachmentId}/preview:
    get:
      operationId: getAttachmentPreview
      summary: Renders an image, or one page of a PDF, as JPEG.
      parameters:
        - $ref: '#/components/parameters/HuddleId'
        - $ref: '#/components/parameters/AttachmentId'
        - {
            name: page,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100000, default: 1 },
          }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PreviewSize' } }
      responses:
        '200':
          description: The preview.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }

  /credits:
    get:
      operationId: getCredits
      summary: Returns the balance, the packs and one page of the ledger, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The credits.
          content: { application/json: { schema: { $ref: '#/components/schemas/Credits' } } }
        default: { $ref: '#/components/responses/Failure' }
  /credits/history:
    get:
      operationId: listCreditHistory
      summary: Lists the ledger newest first, with each huddle's usage and refunds summed by reason.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/CreditHistoryPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /credits/confirm:
    post:
      operationId: confirmPayment
      summary: Credits the pack that the payment verifier names, once per `paymentId`.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PaymentConfirmation' } } }
      responses:
        '200':
          description: The balance after the purchase.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    glassesToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    HuddleId: { name: huddleId, in: path, required: true, schema: { type: string, format: uuid } }
    AttachmentId:
      { name: attachmentId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      allowEmptyValue: true
      schema: { type: string, maxLength: 200 }

  responses:
    Failure:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    UserResult:
      description: The user.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    HuddleResult:
      description: The huddle.
      content: { application/json: { schema: { $ref: '#/components/schemas/Huddle' } } }
    AttachmentResult:
      description: The attachment.
      content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
    Speech:
      description: Synthesized speech at normal speed.
      content: { 'audio/*': { schema: { type: string, format: binary } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app maps `code` to its own text. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - unauthorized
        - not_found
        - id_conflict
        - rate_limited
        - body_too_large
        - out_of_credits
        - stale_epoch
        - huddle_not_active
        - late_audio_limit
        - unsupported_audio
        - speech_unavailable
        - purchases_unavailable
        - payment_rejected
        - glasses_not_linked
        - attachment_limit
        - unsupported_file_type
        - file_too_large
        - file_too_complex
        - password_required
        - damaged_file
        - empty_file
        - unsupported_encoding
        - storage_full
        - unavailable
        - internal

    Email: { type: string, minLength: 3, maxLength: 320 }
    SignInCode: { type: string, minLength: 6, maxLength: 6, pattern: '^[0-9]+$' }
    DisplayName: { type: string, maxLength: 60, description: An empty name removes it. }
    VoiceSpeed: { type: number, format: double, minimum: 0.8, maximum: 1.5 }
    Topic: { type: string, minLength: 3, maxLength: 500 }
    Title: { type: string, minLength: 1, maxLength: 120 }
    TurnText: { type: string, minLength: 1, maxLength: 20000 }
    SearchQuery: { type: string, maxLength: 200 }
    ClientId:
      {
        type: string,
        minLength: 1,
        maxLength: 64,
        description: Unique per app launch or browser tab.,
      }
    Epoch:
      type: integer
      minimum: 0
      maximum: 2147483647
      description: Increases whenever the huddle becomes active or changes its audio device.
    SortOrder: { type: string, enum: [asc, desc], default: asc }

    Capabilities:
      type: object
      required: [transcription, voice, vision, purchases]
      properties:
        transcription: { type: boolean }
        voice: { type: boolean }
        vision: { type: boolean }
        purchases: { type: boolean }

    DeviceKind: { type: string, enum: [phone, web, car, glasses] }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignInRequest:
      type: object
      required: [email, code, deviceKind]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/SignInCode' }
        deviceKind: { $ref: '#/components/schemas/DeviceKind' }
        deviceName: { type: string, maxLength: 100 }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, authSubject, creditBalance, createdAt, settings]
      properties:
        id: { type: string, format: uuid }
        authSubject: { type: string, description: The normalised email address. }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        creditBalance: { type: integer }
        createdAt: { type: string, format: date-time }
        settings: { $ref: '#/components/schemas/Settings' }
    Settings:
      type: object
      required: [voiceSpeed, openMic, textOnly, glassesLinked]
      properties:
        voiceSpeed: { $ref: '#/components/schemas/VoiceSpeed' }
        openMic: { type: boolean }
        textOnly: { type: boolean }
        glassesLinked: { type: boolean }
    SettingsUpdate:
      type: object
      properties:
        voiceSpeed: { $ref: '#/components/schemas/VoiceSpeed' }
        openMic: { type: boolean }
        textOnly: { type: boolean }
        glassesLinked: { type: boolean }
    UserUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        settings: { $ref: '#/components/schemas/SettingsUpdate' }
    DeviceSession:
      type: object
      required: [id, kind, name, lastSeenAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DeviceKind' }
        name: { type: string }
        lastSeenAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    DeviceSessionList:
      type: object
      required: [devices]
      properties:
        devices: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }

    GlassesCode:
      type: object
      required: [code, expiresInSeconds]
      properties:
        code: { type: string }
        expiresInSeconds: { type: integer }
    GlassesLinkRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 20 }
    GlassesLink:
      type: object
      required: [token]
      properties:
        token: { type: string }
    GlassesStatus:
      type: object
      required: [creditBalance]
      properties:
        creditBalance: { type: integer }
        huddle: { $ref: '#/components/schemas/GlassesHuddle' }
    GlassesHuddle:
      type: object
      required: [title, status, secondsUsed]
      properties:
        title: { type: string }
        status: { $ref: '#/components/schemas/HuddleStatus' }
        secondsUsed: { type: integer }
        advisorId: { $ref: '#/components/schemas/AdvisorId' }
        advisorName: { type: string, description: Set with `advisorId` while an advisor speaks. }

    AdvisorId: { type: string, enum: [skeptic, builder, strategist, humanist, explorer] }
    Speaker: { type: string, enum: [user, skeptic, builder, strategist, humanist, explorer] }
    Advisor:
      type: object
      required: [id, name, stance, order]
      properties:
        id: { $ref: '#/components/schemas/AdvisorId' }
        name: { type: string }
        stance: { type: string }
        order: { type: integer }
    AdvisorList:
      type: object
      required: [advisors]
      properties:
        advisors: { type: array, items: { $ref: '#/components/schemas/Advisor' } }

    Goal: { type: string, enum: [explore, solve, learn, prepare] }
    HuddleStatus: { type: string, enum: [active, paused, ended] }
    PauseReason:
      type: string
      description: |
        `other_device` occurs only in the `paused` event for the previous audio device.
        `other_huddle` means that the user started or resumed a different huddle.
      enum:
        [
          user,
          background,
          idle,
          interruption,
          disconnected,
          out_of_credits,
          panel_unavailable,
          other_device,
          other_huddle,
        ]
    SummaryStatus: { type: string, enum: [none, pending, ready, failed] }
    Huddle:
      type: object
      required:
        [
          id,
          userId,
          topic,
          title,
          status,
          summaryStatus,
          createdAt,
          lastActivityAt,
          secondsUsed,
          chargedMinutes,
          epoch,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        topic: { type: string }
        goal: { $ref: '#/components/schemas/Goal' }
        title: { type: string }
        status: { $ref: '#/components/schemas/HuddleStatus' }
        pauseReason: { $ref: '#/components/schemas/PauseReason' }
        summaryStatus: { $ref: '#/components/schemas/SummaryStatus' }
        createdAt: { type: string, format: date-time }
        lastActivityAt: { type: string, format: date-time }
        deletedAt:
          {
            type: string,
            format: date-time,
            description: Set only in the `status` event of a deletion.,
          }
        secondsUsed:
          {
            type: integer,
            description: 'Active time when this value was sent, the running stretch included.',
          }
        chargedMinutes: { type: integer }
        epoch: { $ref: '#/components/schemas/Epoch' }
        clientId: { $ref: '#/components/schemas/ClientId' }
        deviceKind: { $ref: '#/components/schemas/DeviceKind' }
        version:
          { type: integer, description: Increases with every change. Clients ignore a lower one. }
    HuddlePage:
      type: object
      required: [huddles, nextCursor]
      properties:
        huddles: { type: array, items: { $ref: '#/components/schemas/Huddle' } }
        nextCursor: { type: string, nullable: true }
    HuddleCreation:
      type: object
      required: [id, clientId, topic]
      properties:
        id: { type: string, format: uuid }
        clientId: { $ref: '#/components/schemas/ClientId' }
        topic: { $ref: '#/components/schemas/Topic' }
        goal: { $ref: '#/components/schemas/Goal' }
        initialStatus:
          type: string
          enum: [active, paused]
          description: '`active` by default. A paused huddle takes uploads free of charge.'
    HuddleUpdate:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/Title' }
    PlaybackPosition:
      type: object
      description: |
        Cumulative: every earlier pending turn of the round was played in full, and playback of the
        first `segmentCount` segments of `turnId` has started.
      required: [turnId, segmentCount]
      properties:
        turnId: { type: string, format: uuid }
        segmentCount: { type: integer, minimum: 0, maximum: 1000 }
    PauseRequest:
      type: object
      description: With `epoch`, a device that lost the huddle gets 409 and changes nothing.
      properties:
        epoch: { $ref: '#/components/schemas/Epoch' }
        reason: { type: string, enum: [user, background, idle, interruption] }
        playbackPosition: { $ref: '#/components/schemas/PlaybackPosition' }
    EndRequest:
      type: object
      description: With `epoch`, a device that lost the huddle gets 409 and changes nothing.
      properties:
        epoch: { $ref: '#/components/schemas/Epoch' }
        playbackPosition: { $ref: '#/components/schemas/PlaybackPosition' }
    ResumeRequest:
      type: object
      description: |
        An automatic resume sends `expectedEpoch` and gets 409 if another client has resumed since,
        or if the huddle has ended or was paused for another huddle. If the last turn is the user's,
        resuming starts a round.
      required: [clientId]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        expectedEpoch: { $ref: '#/components/schemas/Epoch' }
        playbackPosition: { $ref: '#/components/schemas/PlaybackPosition' }

    TurnSource: { type: string, enum: [voice, typed] }
    TurnStatus:
      type: string
      description: |
        A user turn is `played` from the start. An advisor turn is `pending` until its last segment
        starts. Discarding cuts it to its played segments and makes it `played`, or `discarded` if
        it has none. `played` and `discarded` are final.
      enum: [pending, played, discarded]
    Turn:
      type: object
      required:
        [
          id,
          huddleId,
          roundId,
          sequence,
          speaker,
          text,
          segments,
          playedSegmentCount,
          status,
          isComplete,
          isLastInRound,
          source,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        huddleId: { type: string, format: uuid }
        roundId: { type: string, format: uuid }
        sequence: { type: integer, description: Orders the turns of a huddle. May have gaps. }
        speaker: { $ref: '#/components/schemas/Speaker' }
        text: { type: string, description: "The user's words, or the advisor's played segments." }
        segments:
          {
            type: array,
            items: { type: string },
            description: The segments so far. Empty for a user turn.,
          }
        playedSegmentCount: { type: integer }
        status: { $ref: '#/components/schemas/TurnStatus' }
        isComplete: { type: boolean, description: No further segment will arrive. }
        isLastInRound:
          { type: boolean, description: The floor returns to the user after this turn. }
        source: { $ref: '#/components/schemas/TurnSource' }
        audioUrl:
          { type: string, description: "Path of an advisor turn's audio, without `segment`." }
        replyToTurnId: { type: string, format: uuid }
        askedAdvisorId: { $ref: '#/components/schemas/AdvisorId' }
        attachmentId:
          {
            type: string,
            format: uuid,
            description: Set on a user turn that shares a file. Its text is empty.,
          }
        createdAt: { type: string, format: date-time }
    TurnPage:
      type: object
      required: [turns, nextCursor]
      properties:
        turns: { type: array, items: { $ref: '#/components/schemas/Turn' } }
        nextCursor: { type: string, nullable: true }
    TurnCreation:
      type: object
      required: [id, epoch, text, source]
      properties:
        id: { type: string, format: uuid }
        epoch: { $ref: '#/components/schemas/Epoch' }
        text: { $ref: '#/components/schemas/TurnText' }
        source: { $ref: '#/components/schemas/TurnSource' }
        advisorId: { $ref: '#/components/schemas/AdvisorId' }
        playbackPosition: { $ref: '#/components/schemas/PlaybackPosition' }
    RoundCreation:
      type: object
      required: [id, epoch, reason]
      properties:
        id: { type: string, format: uuid }
        epoch: { $ref: '#/components/schemas/Epoch' }
        reason:
          type: string
          enum: [continue, skip]
          description: '`skip` cuts the turn at `playbackPosition` and regenerates the rest of its round.'
        playbackPosition: { $ref: '#/components/schemas/PlaybackPosition' }
    Round:
      type: object
      required: [id, hasReplies]
      properties:
        id: { type: string, format: uuid }
        hasReplies:
          { type: boolean, description: False when the skipped turn was the last of its round. }
    Transcription:
      type: object
      required: [text]
      properties:
        text: { type: string }

    PerspectiveSummary:
      type: object
      required: [advisorId, summary, hasSpoken, generatedAt]
      properties:
        advisorId: { $ref: '#/components/schemas/AdvisorId' }
        summary: { type: string }
        hasSpoken: { type: boolean }
        generatedAt: { type: string, format: date-time }
    DiscussionPoint:
      type: object
      required: [text, turnIds, advisorIds]
      properties:
        text: { type: string }
        turnIds: { type: array, items: { type: string, format: uuid } }
        advisorIds:
          {
            type: array,
            items: { $ref: '#/components/schemas/AdvisorId' },
            description: The speaker of each of `turnIds`.,
          }
    Perspectives:
      type: object
      required: [summaries, disagreements, openQuestions]
      properties:
        summaries: { type: array, items: { $ref: '#/components/schemas/PerspectiveSummary' } }
        disagreements: { type: array, items: { $ref: '#/components/schemas/DiscussionPoint' } }
        openQuestions: { type: array, items: { $ref: '#/components/schemas/DiscussionPoint' } }

    AttachmentKind: { type: string, enum: [image, document, diagram, whiteboard] }
    PreviewSize: { type: string, enum: [thumbnail, large], default: thumbnail }
    ImageSize: { type: integer, maximum: 10485760, description: In bytes. }
    DocumentSize: { type: integer, maximum: 20971520, description: In bytes. }
    Attachment:
      type: object
      required: [id, huddleId, kind, fileName, mimeType, sizeBytes, hasText, createdAt]
      properties:
        id: { type: string, format: uuid }
        huddleId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        fileName: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        pageCount: { type: integer }
        hasText:
          { type: boolean, description: False for an image and for a PDF without a text layer. }
        extractedText: { type: string, description: Only in `getAttachment`. }
        createdAt: { type: string, format: date-time }
    Attachments: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Attachment' } }
    AttachmentList:
      type: object
      required: [attachments]
      properties:
        attachments: { $ref: '#/components/schemas/Attachments' }
    AttachmentUpdate:
      type: object
      required: [kind]
      properties:
        kind: { type: string, enum: [image, diagram] }

    CreditPack:
      type: object
      required: [id, credits, priceMinor, currency]
      properties:
        id: { type: string }
        credits: { type: integer }
        priceMinor: { type: integer }
        currency: { type: string }
    LedgerReason: { type: string, enum: [purchase, usage, refund] }
    LedgerEntry:
      type: object
      required: [id, delta, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/LedgerReason' }
        huddleId: { type: string, format: uuid }
        huddleTitle:
          { type: string, description: 'Only in the history, and only while the huddle exists.' }
        paymentId: { type: string }
        createdAt: { type: string, format: date-time }
    Credits:
      type: object
      required: [balance, packs, ledgerEntries, nextCursor]
      properties:
        balance: { type: integer }
        packs: { type: array, items: { $ref: '#/components/schemas/CreditPack' } }
        ledgerEntries: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
        nextCursor: { type: string, nullable: true }
    CreditHistoryPage:
      type: object
      required: [entries, nextCursor]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
        nextCursor: { type: string, nullable: true }
    PaymentConfirmation:
      type: object
      required: [paymentId]
      properties:
        paymentId: { type: string, minLength: 1, maxLength: 500 }
    Purchase:
      type: object
      required: [balance, credits, isDuplicate]
      properties:
        balance: { type: integer }
        credits: { type: integer }
        isDuplicate: { type: boolean, description: An earlier call credited this payment. }

    ServerEvents:
      type: object
      description: '`turn` and `paused` go to the audio device. The others go to every device of the user.'
      required: [turn, speaker, status, credits, paused, account]
      properties:
        turn: { $ref: '#/components/schemas/Turn' }
        speaker: { $ref: '#/components/schemas/SpeakerEvent' }
        status: { $ref: '#/components/schemas/Huddle' }
        credits: { $ref: '#/components/schemas/CreditsEvent' }
        paused: { $ref: '#/components/schemas/PausedEvent' }
        account: { $ref: '#/components/schemas/AccountEvent' }
    SpeakerEvent:
      type: object
      required: [huddleId, speaker]
      properties:
        huddleId: { type: string, format: uuid }
        speaker: { $ref: '#/components/schemas/Speaker' }
    CreditsEvent:
      type: object
      required: [balance]
      properties:
        balance: { type: integer }
    PausedEvent:
      type: object
      required: [huddleId, epoch, reason]
      properties:
        huddleId: { type: string, format: uuid }
        epoch: { $ref: '#/components/schemas/Epoch' }
        reason: { $ref: '#/components/schemas/PauseReason' }
    AccountEvent:
      type: object
      description: The user's name, settings or devices changed. Reload them.
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    ClientEvents:
      type: object
      description: The server acknowledges each with an `EventAck`.
      required: [joinHuddle, reportPlayback, interruptTurn]
      properties:
        joinHuddle: { $ref: '#/components/schemas/JoinHuddleEvent' }
        reportPlayback: { $ref: '#/components/schemas/PlaybackEvent' }
        interruptTurn: { $ref: '#/components/schemas/PlaybackEvent' }
    JoinHuddleEvent:
      type: object
      description: Makes this socket the audio device's. The server then emits each pending turn.
      required: [huddleId, epoch]
      properties:
        huddleId: { type: string, format: uuid }
        epoch: { $ref: '#/components/schemas/Epoch' }
    PlaybackEvent:
      type: object
      required: [huddleId, epoch, playbackPosition]
      properties:
        huddleId: { type: string, format: uuid }
        epoch: { $ref: '#/components/schemas/Epoch' }
        playbackPosition: { $ref: '#/components/schemas/PlaybackPosition' }
        isFinished: { type: boolean, description: Playback has stopped and the user has the floor. }
    EventAck:
      type: object
      properties:
        error: { $ref: '#/components/schemas/Error' }
