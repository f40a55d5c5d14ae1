- headword: alibi
  domain: procedure
  minLevel: 2
  plain: Preuve qu'une personne soupçonnée se trouvait ailleurs au moment des faits.
  licence: Moyen de défense tiré de la présence de la personne soupçonnée en un autre lieu lors de l'infraction. Ne pas en avoir ne renverse pas la charge de la preuve.
  related: [suspect, preuve]
- headword: plainte
  domain: procedure
  minLevel: 3
  plain: Démarche par laquelle une victime signale une infraction à la police ou au procureur pour que l'auteur soit poursuivi.
  licence: Acte par lequel celui qui se dit victime d'une infraction en informe le parquet ou la police judiciaire, tenue de le recevoir. Il ne déclenche pas à lui seul les poursuites.
  articles: [cpp 15-3]
  contrasts: [main courante, dénonciation]
  related: [plainte avec constitution de partie civile]
- headword: déposition
  domain: procedure
  minLevel: 3
  plain: Récit qu'un témoin fait officiellement devant un juge ou des enquêteurs.
  licence: Déclaration d'un témoin recueillie par une juridiction ou un enquêteur. Mensongère et faite sous serment, elle constitue un faux témoignage.
  related: [témoin, témoignage]
- headword: indice
  domain: procedure
  minLevel: 2
  plain: Trace ou détail qui aide les enquêteurs à comprendre ce qui s'est passé.
  licence: Élément matériel ou circonstance rendant vraisemblable un fait sans l'établir directement. Le juge peut fonder sa conviction sur un faisceau de tels éléments.
  related: [preuve, indices graves ou concordants]
- headword: main courante
  domain: procedure
  minLevel: 3
  plain: Déclaration faite à la police pour garder une trace datée de faits, sans demander de poursuites.
  licence: Simple déclaration consignée par la police afin de dater des faits, sans que son auteur sollicite de poursuites. Elle n'ouvre pas par elle-même d'enquête, mais le parquet peut en être avisé.
  contrasts: [plainte]
  related: [procès-verbal]
- headword: dénonciation
  domain: procedure
  minLevel: 3
  plain: Fait de signaler aux autorités une infraction dont on n'est pas soi-même la victime.
  licence: Signalement d'une infraction aux autorités par un tiers qui n'en est pas victime. Il est obligatoire pour l'agent public qui apprend un crime ou un délit dans ses fonctions.
  otherSenses: [{ domain: international, text: "Acte unilatéral par lequel une partie met fin, pour ce qui la concerne, à un traité ou à un accord." }]
  articles: [cpp 40]
  contrasts: [plainte]
  related: [dénonciation calomnieuse]
- headword: secret de l'instruction
  domain: procedure
  minLevel: 4
  plain: Interdiction faite aux magistrats et aux policiers de révéler le contenu d'une enquête en cours.
  licence: Obligation de silence pesant sur ceux qui concourent à une enquête ou à une information judiciaire. Elle ne lie ni les parties ni les journalistes, et le procureur peut communiquer des éléments objectifs.
  articles: [cpp 11]
  related: [instruction, secret professionnel]
- headword: mise en accusation
  domain: procedure
  minLevel: 5
  plain: Décision qui, à la fin de l'enquête d'un juge, envoie une personne être jugée pour un crime.
  licence: Décision d'une juridiction d'instruction renvoyant une personne, sur charges suffisantes de crime, devant la cour d'assises ou la cour criminelle départementale.
  articles: [cpp 181]
  contrasts: [mise en examen, non-lieu]
  related: [accusé, ordonnance de renvoi]
- headword: rappel à la loi
  domain: procedure
  minLevel: 4
  plain: Ancienne mesure qui consistait à sermonner officiellement l'auteur d'une petite infraction au lieu de le juger.
  licence: Ancienne alternative aux poursuites consistant à signifier à l'auteur des faits ses obligations légales, sans déclaration de culpabilité. L'avertissement pénal probatoire l'a remplacée en 2023.
  related: [avertissement pénal probatoire, alternative aux poursuites]
- headword: avertissement pénal probatoire
  domain: procedure
  minLevel: 5
  plain: Mise en garde solennelle qui évite un procès à celui qui reconnaît les faits, à condition de ne pas recommencer.
  licence: Alternative aux poursuites rappelant à l'auteur qui reconnaît sa culpabilité les peines encourues, la décision pouvant être revue en cas de nouvelle infraction. Le délai d'épreuve est de deux ans pour un délit.
  articles: [cpp 41-1]
  related: [rappel à la loi, alternative aux poursuites]
- headword: à huis clos
  kind: phrase
  domain: procedure
  minLevel: 3
  plain: Se dit d'un procès qui se déroule portes fermées, sans public.
  licence: Hors la présence du public, par exception à la publicité des débats, pour protéger notamment l'ordre ou la dignité d'une personne. La décision pénale sur le fond reste prononcée publiquement.
  articles: [cpp 306, cpp 400]
  related: [publicité des débats]
- headword: audition libre
  domain: procedure
  minLevel: 4
  plain: Interrogatoire par la police d'une personne soupçonnée qui peut partir quand elle le veut.
  licence: Recueil sans contrainte des déclarations d'un suspect, informé de son droit de quitter les lieux et de se taire. Il peut être assisté d'un avocat si un emprisonnement est encouru.
  articles: [cpp 61-1]
  contrasts: [garde à vue]
  related: [suspect]
- headword: droit au silence
  domain: procedure
  minLevel: 3
  plain: Possibilité pour une personne soupçonnée de ne pas répondre aux questions.
  licence: Faculté pour toute personne suspectée ou poursuivie de se taire sur les faits reprochés. Elle doit lui être notifiée avant qu'on recueille ses déclarations.
  variants: [droit de se taire]
  related: [nemo tenetur se ipsum accusare, droits de la défense]
- headword: accusatoire
  kind: adjective
  domain: procedure
  minLevel: 5
  plain: Se dit d'un procès où les adversaires apportent eux-mêmes les preuves, devant un juge qui reste arbitre.
  licence: Se dit d'un modèle de procédure où les parties conduisent le procès et réunissent les preuves, face à un juge passif. Il est traditionnellement oral, public et contradictoire.
  contrasts: [inquisitoire]
  related: [principe dispositif]
- headword: inquisitoire
  kind: adjective
  domain: procedure
  minLevel: 5
  plain: Se dit d'un procès où le juge dirige lui-même la recherche des preuves.
  licence: Qualifie le modèle procédural dans lequel le juge mène l'instance et recherche lui-même la vérité. Il est historiquement écrit, secret et non contradictoire.
  contrasts: [accusatoire]
  related: [instruction]
- headword: vérification d'identité
  domain: procedure
  minLevel: 5
  plain: Fait de retenir quelques heures une personne qui ne peut pas ou ne veut pas prouver qui elle est.
  licence: Rétention, sur place ou dans un local de police, d'une personne qui n'a pas justifié de son état civil lors d'un contrôle. Elle ne peut en principe excéder quatre heures.
  articles: [cpp 78-3]
  contrasts: [garde à vue]
  related: [contrôle d'identité]
- headword: interception de correspondances
  domain: procedure
  minLevel: 5
  plain: Écoute secrète des appels ou lecture des messages d'une personne, autorisée pour une enquête.
  licence: Captation et enregistrement de communications électroniques à l'insu des interlocuteurs. En matière judiciaire, elle suppose la décision écrite d'un juge, une infraction assez grave et une durée limitée.
  articles: [cpp 100]
  variants: [écoutes téléphoniques]
  contrasts: [sonorisation]
  related: [secret des correspondances]
- headword: géolocalisation
  domain: procedure
  minLevel: 4
  plain: Technique d'enquête qui suit à distance les déplacements d'un téléphone ou d'une voiture.
  licence: Suivi technique en temps réel de la position d'une personne, d'un véhicule ou d'un objet, à l'insu de l'intéressé. Autorisé d'abord par le parquet en enquête, il ne se prolonge que sur décision d'un juge.
  articles: [cpp 230-32]
  related: [interception de correspondances]
- headword: sonorisation
  domain: procedure
  minLevel: 6
  plain: Pose secrète de micros dans un logement ou une voiture pour une enquête sur des faits graves.
  licence: Technique spéciale d'enquête consistant à capter par un dispositif caché les paroles prononcées à titre privé dans un lieu ou un véhicule. Un juge l'autorise, principalement en criminalité organisée.
  articles: [cpp 706-96]
  contrasts: [interception de correspondances]
  related: [infiltration]
- headword: infiltration
  domain: procedure
  minLevel: 4
  plain: Opération où un policier se fait passer pour un complice afin d'observer un réseau criminel de l'intérieur.
  licence: Surveillance de suspects par un enquêteur habilité qui, sous identité d'emprunt, se présente notamment comme leur coauteur, complice ou receleur. Autorisée par un magistrat, elle ne doit pas inciter à l'infraction.
  articles: [cpp 706-81]
  related: [sonorisation]
- headword: procès-verbal
  domain: procedure
  minLevel: 3
  acronym: PV
  plain: Document officiel où un agent écrit ce qu'il a constaté, entendu ou fait.
  licence: Acte écrit par lequel une autorité relate ses constatations, ses opérations ou les déclarations reçues. Il vaut en principe simple renseignement pour les délits et fait foi jusqu'à preuve contraire pour les contraventions.
  articles: [cpp 430, cpp 537]
  related: [constat]
- headword: témoignage anonyme
  domain: procedure
  minLevel: 5
  plain: Déclaration faite à la justice par une personne dont le nom est caché pour la protéger.
  licence: Déposition recueillie, sur autorisation d'un juge, sans que l'identité de son auteur menacé figure au dossier. Elle ne peut fonder à elle seule une condamnation.
  articles: [cpp 706-58, cpp 706-62]
  related: [témoin, déposition]
- headword: mandat de recherche
  domain: procedure
  minLevel: 6
  plain: Ordre d'un magistrat de retrouver un suspect et de le placer en garde à vue.
  licence: Ordre donné à la force publique de trouver une personne soupçonnée et de la placer en garde à vue. Il émane du juge d'instruction ou, en enquête, du procureur.
  articles: [cpp 122]
  contrasts: [mandat d'amener, mandat d'arrêt]
  related: [garde à vue]
- headword: mandat d'arrêt
  domain: procedure
  minLevel: 4
  plain: Ordre d'un juge de retrouver une personne en fuite et de la lui présenter, en l'emprisonnant d'abord s'il le faut.
  licence: Ordre de rechercher une personne en fuite ou résidant à l'étranger et de la conduire devant le juge, au besoin après incarcération. Un emprisonnement doit être encouru.
  articles: [cpp 122, cpp 131]
  contrasts: [mandat de dépôt]
  related: [mandat d'amener, mandat d'arrêt européen]
- headword: mandat d'amener
  domain: procedure
  minLevel: 5
  plain: Ordre donné à la police de conduire tout de suite quelqu'un devant un juge.
  licence: Ordre donné à la force publique de conduire immédiatement une personne devant le magistrat, au besoin par la contrainte. Il ne constitue pas un titre de détention provisoire.
  articles: [cpp 122]
  contrasts: [mandat de comparution, mandat de dépôt]
  related: [mandat d'arrêt]
- headword: mandat de dépôt
  domain: procedure
  minLevel: 4
  plain: Ordre d'un juge à une prison de recevoir une personne et de la garder.
  licence: Ordre donné au chef d'un établissement pénitentiaire de recevoir et de détenir une personne. Il accompagne un placement en détention provisoire ou certaines condamnations.
  articles: [cpp 122]
  contrasts: [mandat d'amener]
  related: [détention provisoire]
- headword: mandat de comparution
  domain: procedure
  minLevel: 5
  plain: Ordre d'un juge à une personne de venir d'elle-même le voir à une date précise.
  licence: Mise en demeure de se présenter devant le juge d'instruction au jour et à l'heure indiqués. Elle n'autorise par elle-même aucune contrainte.
  articles: [cpp 122]
  contrasts: [mandat d'amener]
  related: [juge d'instruction]
- headword: interpellation
  domain: procedure
  minLevel: 3
  plain: Fait pour la police d'aborder ou d'arrêter une personne pour la contrôler ou l'emmener.
  licence: Acte par lequel un agent de la force publique aborde ou appréhende une personne, en vue d'un contrôle ou de sa présentation à un officier de police judiciaire.
  otherSenses: [{ domain: constitutional, text: "Sous les IIIe et IVe Républiques, demande d'explication d'un parlementaire au gouvernement, suivie d'un débat et d'un vote pouvant provoquer sa chute." }]
  related: [arrestation, garde à vue]
- headword: réquisitoire introductif
  domain: procedure
  minLevel: 5
  plain: Écrit par lequel le procureur demande à un juge d'ouvrir une enquête sur des faits précis.
  licence: Acte du procureur ouvrant une information judiciaire, contre une personne dénommée ou non. Il délimite les faits dont le juge d'instruction est saisi.
  articles: [cpp 80]
  contrasts: [réquisitoire supplétif]
  related: [saisine in rem, réquisitoire]
- headword: réquisitoire supplétif
  domain: procedure
  minLevel: 6
  plain: Écrit par lequel le procureur permet à un juge d'étendre son enquête à des faits nouveaux.
  licence: Acte du procureur étendant à des faits nouveaux une information déjà ouverte, ou sollicitant des actes complémentaires. Sans lui, le juge ne peut instruire sur ces faits.
  articles: [cpp 80, cpp 82]
  contrasts: [réquisitoire introductif]
  related: [saisine in rem, réquisitoire]
- headword: interrogatoire
  domain: procedure
  minLevel: 2
  plain: Série de questions posées officiellement à une personne soupçonnée d'une infraction.
  licence: Acte par lequel un magistrat questionne la personne mise en cause sur les faits reprochés. Elle ne prête pas serment, peut se taire et a droit à un avocat.
  related: [droit au silence, confrontation]
- headword: confrontation
  domain: procedure
  minLevel: 3
  plain: Face-à-face organisé entre plusieurs personnes pour comparer leurs versions des faits.
  licence: Acte d'enquête ou d'instruction mettant en présence suspects, témoins ou victimes afin qu'ils s'expliquent sur leurs déclarations respectives.
  related: [interrogatoire]
- headword: reconstitution
  domain: procedure
  minLevel: 3
  plain: Fait de rejouer un crime, en général sur place, pour comprendre comment il s'est déroulé.
  licence: Acte d'investigation consistant à reproduire le déroulement supposé d'une infraction, afin de comparer les déclarations aux données matérielles. Le suspect peut y être assisté d'un avocat.
  related: [instruction]
- headword: ordonnance de renvoi
  domain: procedure
  minLevel: 5
  plain: Décision d'un juge qui, son enquête finie, envoie une personne devant le tribunal pour un délit.
  licence: Décision par laquelle le juge d'instruction, estimant les charges suffisantes, saisit le tribunal correctionnel ou de police. Elle fixe les faits sur lesquels celui-ci statuera.
  articles: [cpp 179]
  contrasts: [non-lieu]
  related: [mise en accusation]
- headword: indices graves ou concordants
  domain: procedure
  minLevel: 5
  plain: Éléments assez sérieux, ou qui se recoupent assez, pour permettre de mettre quelqu'un en examen.
  licence: Seuil de vraisemblance de la participation à une infraction requis pour une mise en examen. Il dépasse le simple soupçon sans atteindre les charges suffisantes exigées pour un renvoi.
  articles: [cpp 80-1]
  related: [mise en examen, indice]
- headword: commission rogatoire
  domain: procedure
  minLevel: 5
  plain: Document par lequel un juge charge des policiers ou un autre juge d'enquêter à sa place.
  licence: Délégation par laquelle un juge confie des actes d'instruction à un autre magistrat ou à un officier de police judiciaire. Elle ne peut viser que les faits poursuivis.
  articles: [cpp 151]
  related: [juge d'instruction]
- headword: purge des nullités
  domain: procedure
  minLevel: 6
  plain: Règle qui interdit, passé un certain stade, de se plaindre des erreurs commises pendant l'enquête d'un juge.
  licence: Mécanisme rendant irrecevables les contestations de la régularité de l'information après certains délais ou après le renvoi définitif. Il épargne les vices que la partie ne pouvait connaître.
  related: [ordonnance de renvoi, chambre de l'instruction]
- headword: témoin assisté
  domain: procedure
  minLevel: 5
  plain: Personne visée par l'enquête d'un juge, qui a droit à un avocat sans être mise en examen.
  licence: Personne mise en cause dans une information sans être mise en examen, qui bénéficie d'un avocat ayant accès au dossier. Elle ne peut être ni détenue, ni placée sous contrôle judiciaire, ni renvoyée.
  articles: [cpp 113-3, cpp 113-5]
  related: [mise en examen, témoin]
- headword: citation directe
  domain: procedure
  minLevel: 5
  plain: Convocation devant un tribunal pénal envoyée à la demande de la victime ou du procureur, sans enquête d'un juge.
  licence: Acte de commissaire de justice par lequel le parquet ou la victime saisit le tribunal correctionnel ou de police sans instruction préalable. Il est exclu pour les crimes.
  articles: [cpp 551]
  contrasts: [plainte avec constitution de partie civile]
  related: [action publique]
- headword: alternative aux poursuites
  domain: procedure
  minLevel: 5
  plain: Toute réponse du procureur à une infraction qui évite le procès, comme un stage ou la réparation du dommage.
  licence: Mesure décidée par le parquet pour réparer le dommage, faire cesser le trouble ou reclasser l'auteur sans saisir une juridiction de jugement. On parle de troisième voie.
  articles: [cpp 41-1]
  related: [médiation pénale, composition pénale, avertissement pénal probatoire]
- headword: médiation pénale
  domain: procedure
  minLevel: 4
  plain: Rencontre proposée par le procureur pour que la victime et l'auteur d'une petite infraction s'accordent sur une réparation.
  licence: Alternative aux poursuites dans laquelle un tiers recherche, avec l'accord de la victime, un règlement amiable entre elle et l'auteur. Elle est exclue pour les violences au sein du couple.
  articles: [cpp 41-1]
  related: [alternative aux poursuites, médiation]
- headword: scellés
  domain: procedure
  minLevel: 4
  plain: Cachets officiels posés sur un objet ou une porte pour que personne n'y touche.
  licence: Dispositif de fermeture marqué par l'autorité, garantissant l'intégrité d'un local ou d'un objet placé sous main de justice. Le briser est un délit.
  articles: [pen 434-22]
  related: [pièce à conviction, perquisition]
- headword: convention judiciaire d'intérêt public
  domain: procedure
  minLevel: 6
  acronym: CJIP
  plain: Accord par lequel une entreprise soupçonnée de corruption ou de fraude paie une amende pour éviter un procès.
  licence: Transaction entre le parquet et une personne morale, validée par un juge, dont l'exécution éteint les poursuites sans déclaration de culpabilité. Créée en 2016 contre la corruption, elle couvre aussi fraude fiscale et environnement.
  articles: [cpp 41-1-2]
  contrasts: [comparution sur reconnaissance préalable de culpabilité]
  related: [alternative aux poursuites]
- headword: pièce à conviction
  domain: procedure
  minLevel: 3
  plain: Objet gardé par la justice pour servir de preuve, comme l'arme d'un crime.
  licence: Objet saisi et conservé sous main de justice parce qu'il est utile à la manifestation de la vérité. Il peut être présenté à l'audience pour y être discuté.
  related: [scellés, indice]
- headword: assignation à résidence avec surveillance électronique
  domain: procedure
  minLevel: 5
  acronym: ARSE
  plain: Obligation de rester chez soi avec un bracelet de contrôle en attendant son procès.
  licence: Mesure obligeant, avant jugement, une personne à demeurer en un lieu fixé sous contrôle à distance. Elle suppose au moins deux ans d'emprisonnement encourus et s'impute sur la peine.
  articles: [cpp 142-5, cpp 142-11]
  contrasts: [détention provisoire]
  related: [contrôle judiciaire]
- headword: empreinte génétique
  domain: procedure
  minLevel: 3
  plain: Profil tiré de l'ADN, qui permet de reconnaître une personne à partir d'un cheveu ou de salive.
  licence: Profil d'identification établi par analyse de l'ADN, dans les seuls cas prévus par la loi. En matière pénale, il peut être conservé dans un fichier national, le FNAEG.
  articles: [civ 16-11, cpp 706-54]
  related: [indice]
- headword: défaut criminel
  domain: procedure
  minLevel: 6
  plain: Procédure actuelle qui permet de juger aux assises un accusé absent, quitte à le rejuger s'il est retrouvé.
  licence: Procédure de jugement de l'accusé absent sans excuse valable, instituée en 2004 et ouverte à son avocat. L'arrestation du condamné avant la prescription de la peine entraîne en principe un nouveau procès.
  articles: [cpp 379-2, cpp 379-4]
  related: [contumace]
- headword: contumace
  domain: procedure
  minLevel: 5
  plain: Ancienne façon de juger un accusé en fuite, sans jury et sans avocat pour le défendre.
  licence: Ancienne procédure de jugement de l'accusé absent, privé de défenseur et de pourvoi. Condamnée par la Cour européenne (Krombach, 2001), elle a été supprimée en 2004.
  related: [défaut criminel]
- headword: classement sans suite
  domain: procedure
  minLevel: 4
  plain: Décision du procureur de ne pas engager de procès après une plainte ou une enquête.
  licence: Décision du parquet de ne pas poursuivre, pour un motif juridique ou d'opportunité. Dépourvue d'autorité de chose jugée, elle peut être contestée devant le procureur général.
  articles: [cpp 40-2, cpp 40-3]
  contrasts: [non-lieu, relaxe]
  related: [opportunité des poursuites]
- headword: composition pénale
  domain: procedure
  minLevel: 5
  plain: Sanction sans prison, comme une amende, proposée par le procureur à celui qui avoue, pour éviter un procès.
  licence: Procédure par laquelle le parquet propose, avant toute poursuite, des mesures sans emprisonnement à l'auteur qui reconnaît les faits. Limitée aux infractions punies de cinq ans au plus, elle éteint l'action publique une fois exécutée.
  articles: [cpp 41-2]
  contrasts: [comparution sur reconnaissance préalable de culpabilité, ordonnance pénale]
  related: [alternative aux poursuites]
- headword: ordonnance pénale
  domain: procedure
  minLevel: 5
  plain: Décision rendue par un juge sur dossier, sans audience, pour une infraction simple.
  licence: Décision rendue sans débat préalable sur une contravention ou certains délits, à la demande du parquet. Elle ne peut prononcer d'emprisonnement et est susceptible d'opposition.
  articles: [cpp 495, cpp 524]
  contrasts: [composition pénale]
  related: [opposition]
- headword: plainte avec constitution de partie civile
  domain: procedure
  minLevel: 5
  plain: Démarche d'une victime qui s'adresse directement à un juge pour obtenir une enquête, même si le procureur n'en veut pas.
  licence: Acte par lequel la victime d'un crime ou d'un délit saisit le juge d'instruction et déclenche l'action publique. Pour un délit, il suppose en principe un refus ou une inaction préalable du parquet.
  articles: [cpp 85]
  contrasts: [citation directe]
  related: [plainte, action civile, partie civile]
- headword: comparution à délai différé
  domain: procedure
  minLevel: 6
  plain: Procédure qui fait juger quelqu'un dans les deux mois, le temps de recevoir des résultats d'analyses.
  licence: Mode de poursuite correctionnelle utilisé lorsque les charges suffisent mais que des résultats d'examens déjà demandés manquent encore. Le prévenu peut être contrôlé ou détenu deux mois au plus.
  articles: [cpp 397-1-1]
  related: [comparution immédiate]
- headword: correctionnalisation
  domain: procedure
  minLevel: 5
  plain: Fait de traiter un crime comme un simple délit, pour le faire juger plus vite et sans jury.
  licence: Transformation d'un crime en délit, par la loi ou par une pratique judiciaire consistant à négliger un élément ou une circonstance aggravante des faits.
  related: [tribunal correctionnel, qualification]
- headword: intime conviction
  domain: procedure
  minLevel: 4
  plain: Certitude personnelle que juges et jurés se forment en conscience après avoir examiné les preuves.
  licence: Mode d'appréciation laissant le juge pénal peser librement les preuves débattues devant lui, sans hiérarchie légale entre elles. Il ne dispense pas de motiver.
  articles: [cpp 353, cpp 427]
  related: [liberté de la preuve, appréciation souveraine]
- headword: erreur judiciaire
  domain: procedure
  minLevel: 3
  plain: Situation où un tribunal s'est trompé, en particulier en condamnant un innocent.
  licence: Méprise sur les faits ayant conduit à la condamnation définitive d'un innocent. Reconnue au terme d'une révision, elle ouvre droit à réparation intégrale par l'État.
  related: [révision]
- headword: révision
  domain: procedure
  minLevel: 4
  plain: Procédure exceptionnelle qui rouvre un procès pénal terminé quand un élément nouveau fait douter de la culpabilité.
  licence: Recours extraordinaire contre une condamnation pénale définitive, fondé sur un fait nouveau ou un élément inconnu des juges, propre à établir l'innocence ou à faire naître un doute.
  articles: [cpp 622]
  related: [erreur judiciaire, recours en révision]
- headword: saisine in rem
  domain: procedure
  minLevel: 6
  plain: Règle qui limite l'enquête d'un juge aux faits qu'on lui a confiés, quels qu'en soient les auteurs.
  licence: Principe selon lequel le juge d'instruction est chargé de faits déterminés et non de personnes. Il peut mettre en cause tout participant, mais non informer sur d'autres faits.
  articles: [cpp 80]
  related: [réquisitoire introductif, réquisitoire supplétif]
