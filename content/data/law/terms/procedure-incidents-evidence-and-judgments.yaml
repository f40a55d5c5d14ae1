- headword: jonction d'instances
  domain: procedure
  minLevel: 5
  plain: Décision d'un tribunal de traiter ensemble plusieurs de ses affaires parce qu'elles sont liées.
  licence: Mesure d'administration judiciaire réunissant des affaires pendantes devant le même juge, lorsque leur lien justifie de les instruire ou de les juger ensemble.
  articles: [cpc 367]
  related: [connexité]
- headword: interruption d'instance
  domain: procedure
  minLevel: 6
  plain: Arrêt provisoire d'un procès à cause d'un événement qui touche un plaideur, comme son décès.
  licence: Arrêt du procès causé par un changement dans la situation d'une partie ou de son représentant obligatoire. Les actes accomplis avant la reprise sont non avenus, sauf confirmation.
  articles: [cpc 369, cpc 370]
  contrasts: [sursis à statuer]
  related: [instance]
- headword: retrait du rôle
  domain: procedure
  minLevel: 6
  plain: Mise en sommeil d'un procès à la demande de tous les plaideurs, souvent pour négocier.
  licence: Mesure ôtant une affaire du rang de celles en cours, sur demande écrite et motivée de toutes les parties. Chacune peut la faire rétablir, sauf péremption.
  articles: [cpc 382]
  contrasts: [radiation]
  related: [rôle]
- headword: radiation
  domain: procedure
  minLevel: 5
  plain: Mise à l'écart d'une affaire par le juge parce que les plaideurs n'ont pas fait le nécessaire.
  licence: Mesure sanctionnant le défaut de diligence des parties en supprimant l'affaire du rang de celles en cours. Elle suspend l'instance sans l'éteindre.
  otherSenses: [{ domain: administrative, text: "Suppression d'un nom d'une liste officielle, d'un tableau professionnel ou des cadres de la fonction publique." }]
  articles: [cpc 381]
  contrasts: [retrait du rôle, péremption]
  related: [rôle]
- headword: récusation
  domain: procedure
  minLevel: 5
  plain: Demande d'écarter un juge précis parce qu'on doute de sa neutralité.
  licence: Incident par lequel une partie fait écarter un juge déterminé dont l'impartialité est suspecte. Experts et arbitres y sont exposés, et les jurés peuvent l'être sans motif.
  articles: [cpc 341]
  contrasts: [renvoi pour suspicion légitime]
  related: [impartialité]
- headword: renvoi pour suspicion légitime
  domain: procedure
  minLevel: 6
  plain: Transfert d'une affaire parce qu'on a de bonnes raisons de douter de la neutralité du tribunal tout entier.
  licence: Dessaisissement d'une juridiction dont l'impartialité est sérieusement mise en doute dans son ensemble, au profit d'une autre formation ou d'une juridiction de même nature.
  contrasts: [récusation]
  related: [dépaysement, impartialité]
- headword: dépaysement
  domain: procedure
  minLevel: 5
  plain: Transfert d'une affaire vers le tribunal d'une autre ville pour qu'elle soit traitée plus sereinement.
  licence: Nom courant du renvoi d'une affaire à une juridiction d'un autre ressort, pour des raisons d'impartialité, de sûreté publique ou de bonne administration de la justice.
  related: [renvoi pour suspicion légitime]
- headword: inscription de faux
  domain: procedure
  minLevel: 5
  plain: Procédure à suivre pour prouver qu'un acte officiel, par exemple notarié, est mensonger ou falsifié.
  licence: Procédure destinée à détruire la force probante d'un acte authentique quant à ce que l'officier public a personnellement accompli ou constaté. Le demandeur qui échoue encourt une amende civile.
  articles: [civ 1371, cpc 305]
  contrasts: [vérification d'écriture]
  related: [acte authentique]
- headword: vérification d'écriture
  domain: procedure
  minLevel: 6
  plain: Contrôle fait par le juge quand quelqu'un nie avoir rédigé ou signé un document privé.
  licence: Procédure par laquelle le juge recherche si un acte sous signature privée émane bien de celui à qui on l'attribue, lorsque cette origine est déniée.
  articles: [cpc 287]
  contrasts: [inscription de faux]
  related: [acte sous signature privée]
- headword: comparution personnelle
  domain: procedure
  minLevel: 6
  plain: Convocation des plaideurs eux-mêmes pour que le juge civil leur pose ses questions.
  licence: Mesure d'instruction par laquelle le juge civil interroge directement les parties, sans serment. Il peut tirer toute conséquence de leurs déclarations ou de leur refus de répondre.
  articles: [cpc 184]
  related: [mesure d'instruction, comparution]
- headword: comparution
  domain: procedure
  minLevel: 4
  plain: Fait de se présenter devant un tribunal, soi-même ou par son avocat.
  licence: Fait pour une partie ou un témoin de se présenter en justice dans les formes requises. Lorsque la représentation est obligatoire, elle résulte de la constitution d'avocat.
  related: [comparution personnelle, jugement par défaut]
- headword: mesure d'instruction in futurum
  domain: procedure
  minLevel: 6
  plain: Recherche de preuves ordonnée par un juge avant même qu'un procès soit engagé.
  licence: Investigation ordonnée sur requête ou en référé, avant tout procès, pour conserver ou établir la preuve de faits utiles à un litige éventuel. Elle exige un motif légitime, non l'urgence.
  articles: [cpc 145]
  related: [mesure d'instruction, référé]
- headword: mesure d'instruction
  domain: procedure
  minLevel: 5
  plain: Toute recherche ordonnée par un juge pour éclaircir les faits, comme entendre des témoins.
  licence: Procédé de preuve ordonné par le juge, tel qu'enquête, vérification personnelle ou recours à un technicien. Il ne peut suppléer la carence d'une partie.
  articles: [cpc 143, cpc 146]
  related: [expertise judiciaire, comparution personnelle]
- headword: référé-provision
  domain: procedure
  minLevel: 5
  plain: Procédure rapide pour obtenir une avance sur une somme qui est clairement due.
  licence: Procédure permettant d'obtenir une avance, pouvant atteindre toute la créance, lorsque l'obligation n'est pas sérieusement contestable. L'urgence n'est pas requise.
  articles: [cpc 835, cja R541-1]
  related: [référé, contestation sérieuse]
- headword: trouble manifestement illicite
  domain: procedure
  minLevel: 5
  plain: Violation évidente du droit, déjà en cours, qu'un juge peut faire cesser très vite.
  licence: Perturbation actuelle résultant d'une violation évidente d'une règle de droit. Le juge des référés peut y mettre fin même en présence d'une contestation sérieuse.
  articles: [cpc 835]
  contrasts: [dommage imminent]
  related: [référé]
- headword: dommage imminent
  domain: procedure
  minLevel: 5
  plain: Tort sur le point de se produire, qu'un juge peut empêcher en urgence.
  licence: Préjudice non encore réalisé mais qui surviendra si la situation se prolonge. Le juge des référés peut prescrire les mesures conservatoires propres à le prévenir.
  articles: [cpc 835]
  contrasts: [trouble manifestement illicite]
  related: [référé]
- headword: contestation sérieuse
  domain: procedure
  minLevel: 5
  plain: Objection assez solide pour que l'affaire ne puisse pas être réglée par une procédure rapide.
  licence: Moyen de défense qui n'apparaît pas immédiatement vain et laisse un doute sur la solution au fond. Il interdit au juge des référés d'accorder une provision.
  articles: [cpc 834, cpc 835]
  related: [référé, référé-provision]
- headword: ressort
  domain: procedure
  minLevel: 5
  plain: Zone géographique dans laquelle un tribunal a le pouvoir de juger.
  licence: Circonscription territoriale dans laquelle une juridiction exerce sa compétence. Le mot sert aussi à indiquer si une décision est ou non susceptible d'appel.
  related: [compétence territoriale, taux de ressort]
- headword: saisine
  domain: procedure
  minLevel: 4
  plain: Fait de porter une affaire devant un juge ou une autorité pour obtenir une décision.
  licence: Formalité par laquelle une demande est soumise à une juridiction ou à une autorité, qui se trouve alors tenue de se prononcer.
  otherSenses: [{ domain: family, text: "Habilitation de l'héritier à appréhender les biens du défunt et à exercer ses actions dès le décès, sans formalité." }]
  related: [requête, assignation, demande initiale]
- headword: injonction de payer
  domain: procedure
  minLevel: 5
  plain: Procédure simple où un juge ordonne de régler une dette sans avoir d'abord entendu le débiteur.
  licence: Procédure simplifiée de recouvrement d'une créance de montant déterminé, notamment contractuelle, par ordonnance rendue sans débat. Le débiteur dispose d'un mois pour former opposition.
  articles: [cpc 1405, cpc 1416]
  contrasts: [injonction de faire, commandement de payer]
  related: [opposition]
- headword: injonction de faire
  domain: procedure
  minLevel: 6
  plain: Procédure simple pour qu'un juge ordonne de livrer un objet ou de finir des travaux promis.
  licence: Procédure sur requête tendant à l'exécution en nature d'une obligation contractuelle de valeur limitée, lorsque les parties n'ont pas toutes contracté comme commerçants.
  articles: [cpc 1425-1]
  contrasts: [injonction de payer]
  related: [exécution forcée en nature]
- headword: incompétence
  domain: procedure
  minLevel: 5
  plain: Situation d'un tribunal qui n'est pas celui que la loi désigne pour juger une affaire.
  licence: Inaptitude légale d'une juridiction à connaître d'une demande, en raison de la matière ou du lieu. Elle est soulevée par voie d'exception, parfois d'office.
  otherSenses: [{ domain: administrative, text: "Vice d'ordre public affectant l'acte pris par une autorité qui n'était pas habilitée à l'édicter." }]
  related: [exception d'incompétence]
- headword: note en délibéré
  domain: procedure
  minLevel: 6
  plain: Écrit envoyé aux juges après l'audience, pendant qu'ils réfléchissent à leur décision.
  licence: Observations écrites remises après la clôture des débats. Au civil, elles ne sont admises que pour répondre au ministère public ou à la demande du président.
  articles: [cpc 445]
  related: [délibéré]
- headword: litispendance
  domain: procedure
  minLevel: 5
  plain: Situation où exactement la même affaire est portée en même temps devant deux tribunaux.
  licence: Situation d'un même litige soumis simultanément à deux juridictions également compétentes. À degré égal, la seconde saisie doit se dessaisir si une partie le demande.
  articles: [cpc 100]
  contrasts: [connexité]
  related: [exception de procédure]
- headword: connexité
  domain: procedure
  minLevel: 5
  plain: Lien si étroit entre deux affaires différentes qu'il vaut mieux les juger ensemble.
  licence: Lien entre des affaires distinctes qui rend souhaitable leur examen commun, afin d'éviter des décisions inconciliables. Il permet à une juridiction de se dessaisir au profit de l'autre.
  articles: [cpc 101]
  contrasts: [litispendance]
  related: [jonction d'instances]
- headword: jugement par défaut
  domain: procedure
  minLevel: 5
  plain: Décision rendue contre un absent qui n'a pas reçu lui-même la convocation et peut faire rejuger l'affaire au même endroit.
  licence: Décision civile rendue en dernier ressort contre un défendeur non comparant qui n'a pas été cité à personne. Elle est susceptible d'opposition.
  articles: [cpc 473]
  contrasts: [jugement réputé contradictoire]
  related: [opposition]
- headword: jugement réputé contradictoire
  domain: procedure
  minLevel: 6
  plain: Décision rendue en l'absence d'une personne, mais traitée comme si elle avait été là.
  licence: Décision rendue contre un défendeur non comparant, lorsqu'elle est susceptible d'appel ou qu'il a été cité à personne. L'opposition est alors fermée.
  articles: [cpc 473]
  contrasts: [jugement par défaut]
  related: [comparution]
- headword: forclusion
  domain: procedure
  minLevel: 5
  plain: Perte du droit de faire une démarche en justice parce qu'un délai strict est dépassé.
  licence: Déchéance de la faculté d'agir ou d'exercer un recours à l'expiration d'un délai de rigueur. Elle échappe en principe aux causes de suspension de la prescription.
  articles: [civ 2220]
  related: [délai préfix, prescription extinctive, irrecevabilité]
- headword: jugement mixte
  domain: procedure
  minLevel: 6
  plain: Décision qui règle une partie de l'affaire et ordonne, pour le reste, une expertise ou une mesure d'attente.
  licence: Décision dont le dispositif tranche une partie du principal tout en ordonnant une mesure d'instruction ou provisoire. Elle est susceptible d'appel immédiat.
  articles: [cpc 544]
  related: [avant dire droit, jugement]
- headword: péremption
  domain: procedure
  minLevel: 5
  plain: Fin d'un procès civil parce que personne ne s'en est occupé pendant deux ans.
  licence: Extinction de l'instance résultant de l'absence de diligence des parties pendant deux ans. Elle laisse subsister l'action, si celle-ci n'est pas prescrite.
  articles: [cpc 386]
  variants: [péremption d'instance]
  contrasts: [radiation, désistement]
  related: [instance]
- headword: jugement d'expédient
  domain: procedure
  minLevel: 7
  plain: Décision par laquelle un tribunal reprend à son compte la solution sur laquelle les adversaires se sont entendus.
  licence: Décision motivée par laquelle le juge s'approprie l'accord des plaideurs sous l'apparence d'un litige tranché. À la différence du simple donné acte, elle a autorité de chose jugée.
  related: [homologation, jugement]
- headword: désistement
  domain: procedure
  minLevel: 5
  plain: Fait pour celui qui a lancé un procès d'y renoncer.
  licence: Renonciation du demandeur à l'instance en cours ou, plus radicalement, à son action. Dans le premier cas, il conserve le droit d'introduire une nouvelle demande.
  articles: [cpc 394, cpc 398]
  contrasts: [acquiescement]
  related: [instance]
- headword: acquiescement
  domain: procedure
  minLevel: 5
  plain: Fait d'accepter la demande de son adversaire ou le jugement rendu, sans plus les contester.
  licence: Acte par lequel une partie reconnaît le bien-fondé des prétentions adverses ou se soumet à un jugement en renonçant aux recours. Il peut être exprès ou implicite.
  articles: [cpc 408, cpc 409]
  contrasts: [désistement]
  related: [voie de recours]
- headword: force de chose jugée
  domain: procedure
  minLevel: 5
  plain: État d'une décision dont plus aucun recours ne peut bloquer l'application.
  licence: Qualité d'une décision qui n'est pas ou plus susceptible d'un recours suspensif d'exécution. Elle peut encore faire l'objet d'un pourvoi et n'est donc pas nécessairement irrévocable.
  articles: [cpc 500]
  related: [autorité de la chose jugée]
- headword: dessaisissement du juge
  domain: procedure
  minLevel: 5
  plain: Fait qu'un tribunal ne peut plus revenir sur une affaire une fois qu'il l'a tranchée.
  licence: Perte, dès le prononcé de la décision, du pouvoir de statuer sur la contestation tranchée. Interprétation, rectification et réparation d'une omission restent possibles.
  articles: [cpc 481]
  related: ["lata sententia, judex desinit esse judex"]
- headword: rectification d'erreur matérielle
  domain: procedure
  minLevel: 5
  plain: Correction d'une faute de frappe ou de calcul dans un jugement.
  licence: Procédure réparant une inadvertance de plume ou de calcul dans une décision, même passée en force de chose jugée. Elle ne permet pas de réapprécier les droits des parties.
  articles: [cpc 462]
  contrasts: [omission de statuer]
  related: [dessaisissement du juge]
- headword: sursis à statuer
  domain: procedure
  minLevel: 5
  plain: Décision d'un tribunal d'attendre un événement, comme la fin d'un autre procès, avant de trancher.
  licence: Décision suspendant l'instance jusqu'à une date ou un événement qu'elle détermine. Elle ne dessaisit pas le juge, devant qui le procès reprend ensuite.
  articles: [cpc 378]
  related: [question préjudicielle, exception dilatoire]
- headword: omission de statuer
  domain: procedure
  minLevel: 5
  plain: Oubli d'un juge qui ne répond pas à l'une des demandes.
  licence: Vice d'une décision laissant sans réponse un chef de demande. La même juridiction peut la compléter, sur requête présentée dans le délai d'un an.
  articles: [cpc 463]
  contrasts: [ultra-petita]
  related: [infra petita, objet du litige]
- headword: mise en état
  domain: procedure
  minLevel: 5
  plain: Période où les avocats échangent arguments et documents pour préparer une affaire civile avant l'audience.
  licence: Phase d'instruction du procès civil, consacrée à l'échange des écritures et des pièces jusqu'à ce que l'affaire puisse être jugée. Elle est judiciaire ou conventionnelle.
  related: [juge de la mise en état, ordonnance de clôture]
- headword: amende civile
  domain: procedure
  minLevel: 5
  plain: Somme à verser à l'État, hors de tout procès pénal, par exemple pour avoir abusé de la justice.
  licence: Sanction pécuniaire non pénale prononcée au profit du Trésor dans les cas prévus par un texte. Elle frappe notamment le plaideur abusif, sans exclure des dommages-intérêts.
  articles: [cpc 32-1]
  contrasts: [dommages-intérêts]
  related: [procédure abusive, amende]
- headword: ordonnance de clôture
  domain: procedure
  minLevel: 5
  plain: Décision après laquelle les avocats ne peuvent plus ajouter d'arguments écrits ni de documents.
  licence: Décision mettant fin à l'instruction d'une affaire civile et rendant en principe irrecevables les écritures et pièces ultérieures. Sa révocation suppose une cause grave.
  articles: [cpc 802, cpc 803]
  related: [mise en état]
- headword: procédure abusive
  domain: procedure
  minLevel: 4
  plain: Procès engagé de mauvaise foi ou dans le seul but de nuire.
  licence: Exercice fautif du droit d'agir, par intention de nuire, mauvaise foi ou légèreté blâmable. Le seul fait de perdre ne suffit pas à le caractériser.
  articles: [cpc 32-1]
  related: [amende civile, procédure-bâillon, abus de droit]
- headword: procédure-bâillon
  domain: procedure
  minLevel: 5
  plain: Procès lancé pour intimider et faire taire un journaliste, un chercheur ou une association.
  licence: Action en justice visant moins à faire valoir un droit qu'à dissuader, par son coût, une participation au débat public. Une directive européenne de 2024 la combat.
  related: [procédure abusive, lanceur d'alerte]
- headword: ordonnance sur requête
  domain: procedure
  minLevel: 5
  plain: Décision provisoire obtenue d'un juge sans prévenir l'adversaire, pour garder l'effet de surprise.
  licence: Décision provisoire prise sans débat contradictoire, lorsque le demandeur est fondé à ne pas appeler l'adversaire. Tout intéressé peut en demander la rétractation au même juge.
  articles: [cpc 493]
  contrasts: [référé]
  related: [requête]
- headword: procédure accélérée au fond
  domain: procedure
  minLevel: 6
  plain: Voie rapide, ouverte seulement quand un texte le prévoit, pour obtenir une décision qui n'est pas provisoire.
  licence: Voie rapide réservée aux cas prévus par un texte, aboutissant à un jugement doté de l'autorité de chose jugée au principal. Elle a remplacé en 2020 la procédure en la forme des référés.
  articles: [cpc 481-1]
  contrasts: [référé]
  related: [procédure à jour fixe]
- headword: procédure participative
  domain: procedure
  minLevel: 6
  plain: Accord par lequel deux adversaires, chacun avec son avocat, s'engagent à chercher ensemble une solution.
  licence: Démarche conventionnelle à durée déterminée par laquelle des parties, assistées d'avocats, œuvrent de bonne foi à résoudre leur différend ou à mettre leur litige en état.
  articles: [civ 2062]
  related: [médiation, conciliation]
- headword: audience de règlement amiable
  domain: procedure
  minLevel: 6
  acronym: ARA
  plain: Rencontre confidentielle où un juge, qui ne tranchera pas l'affaire, aide les adversaires à s'entendre.
  licence: Séance confidentielle de recherche d'un accord, tenue en cours d'instance par un juge étranger à la formation de jugement. Elle a été créée en 2023.
  related: [conciliation]
- headword: expertise judiciaire
  domain: procedure
  minLevel: 4
  plain: Examen qu'un juge confie à un spécialiste, médecin ou architecte par exemple, pour comprendre une question technique.
  licence: Mesure d'instruction confiant à un technicien des investigations complexes sur une question de fait. Son avis ne lie pas le juge et ne peut porter sur le droit.
  articles: [cpc 263, cpc 246]
  related: [mesure d'instruction, sapiteur]
- headword: constat
  domain: procedure
  minLevel: 3
  plain: Document qui décrit une situation, comme des dégâts, pour en garder la preuve.
  licence: Acte relatant des faits purement matériels, sans avis sur leurs conséquences. Dressé par un commissaire de justice, il fait foi en matière civile jusqu'à preuve contraire.
  related: [commissaire de justice, procès-verbal]
- headword: signification
  domain: procedure
  minLevel: 5
  plain: Remise officielle d'un acte ou d'un jugement par un commissaire de justice.
  licence: Notification accomplie par acte de commissaire de justice. Elle doit être faite à la personne même du destinataire et, seulement si c'est impossible, à son domicile.
  articles: [cpc 651, cpc 654]
  related: [notification]
- headword: notification
  domain: procedure
  minLevel: 4
  plain: Fait d'informer officiellement quelqu'un d'un acte ou d'une décision, souvent par lettre recommandée.
  licence: Formalité portant un acte à la connaissance de son destinataire, quel qu'en soit le procédé. Celle d'un jugement fait en principe courir les délais de recours.
  articles: [cpc 651]
  related: [signification]
- headword: jour franc
  domain: procedure
  minLevel: 5
  plain: Période entière de minuit à minuit, utilisée pour compter certains délais.
  licence: Unité de délai courant de zéro à vingt-quatre heures, sans compter la date de l'événement déclencheur. Lorsqu'un délai pour agir est ainsi calculé, l'acte reste possible le lendemain de son terme.
  related: [dies a quo, dies ad quem]
- headword: rôle
  domain: procedure
  minLevel: 5
  plain: Registre où un tribunal inscrit toutes les affaires qu'il doit juger.
  licence: Répertoire tenu par le greffe, sur lequel sont inscrites les affaires dont la juridiction est saisie. Le mot désigne aussi la liste de celles appelées à une audience.
  otherSenses: [{ domain: tax, text: "Liste des contribuables et des impôts directs dus par chacun, qui vaut titre exécutoire une fois homologuée." }]
  related: [placet, radiation]
- headword: débouter
  kind: verb
  domain: procedure
  minLevel: 4
  plain: Donner tort à celui qui réclamait quelque chose en justice.
  licence: Rejeter comme mal fondée la prétention d'un plaideur. Le mot suppose un examen au fond et ne convient pas à une demande déclarée irrecevable.
  related: [défense au fond]
- headword: ester
  kind: verb
  domain: procedure
  minLevel: 5
  plain: Prendre part à un procès, pour attaquer ou pour se défendre.
  licence: Participer à une instance comme demandeur, défendeur ou intervenant. Il faut en avoir la capacité ou être régulièrement représenté ou assisté.
  variants: [ester en justice]
  related: [action en justice]
- headword: avant dire droit
  kind: phrase
  domain: procedure
  minLevel: 5
  plain: Se dit d'une décision prise en cours de procès, comme ordonner une expertise, sans encore trancher l'affaire.
  licence: Se dit du jugement qui se borne à ordonner une mesure d'instruction ou provisoire. Il ne dessaisit pas le juge et n'a pas autorité de chose jugée au principal.
  articles: [cpc 482, cpc 483]
  related: [jugement mixte]
- headword: dilatoire
  kind: adjective
  domain: procedure
  minLevel: 5
  plain: Se dit d'une manœuvre faite pour gagner du temps dans un procès.
  licence: Qui tend à retarder le cours d'une instance ou l'exécution d'une décision. Un tel comportement, s'il est fautif, expose à une amende civile et à des dommages-intérêts.
  related: [exception dilatoire, procédure abusive]
- headword: grief
  domain: procedure
  minLevel: 5
  plain: Tort qu'une erreur de procédure cause à quelqu'un en le gênant pour se défendre.
  licence: Préjudice causé à une partie par l'irrégularité d'un acte de procédure, condition de la nullité pour vice de forme. Le mot désigne aussi tout reproche adressé à une personne ou à une décision.
  articles: [cpc 114]
  related: [pas de nullité sans grief]
